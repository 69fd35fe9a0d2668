import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { Card, Icon, IconTile, Text, Touchable, type IconName } from '../../ui';

interface StatTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  onPress(label: string): void;
}

export const StatTile = ({
  icon,
  tone,
  label,
  count,
  onPress,
}: StatTileProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('team.dashboard.countLabel', { label, count })}
      onPress={() => onPress(label)}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.icons}>
          <IconTile icon={icon} tone={tone} size={32} />
          <Icon name="chevron-forward" size={16} />
        </View>
        <Text variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
          {formatCount(count)}
        </Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: { flexGrow: 1, paddingVertical: spacing.md },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
});
