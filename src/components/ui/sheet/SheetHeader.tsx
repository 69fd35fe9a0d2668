import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose(): void;
}

export const SheetHeader = ({
  title,
  subtitle,
  onClose,
}: SheetHeaderProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="close"
        tone="neutral"
        label={t('common.close')}
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, paddingTop: 2 },
  // Aligns the visible circle, not its larger touch target, with the gutter.
  closeButton: { margin: -5 },
});
