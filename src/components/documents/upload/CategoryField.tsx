import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Card, Icon, Text, Touchable } from '../../ui';

interface CategoryFieldProps {
  category: string | null;
  isDisabled: boolean;
  onPress(): void;
}

export const CategoryField = ({
  category,
  isDisabled,
  onPress,
}: CategoryFieldProps): ReactElement => {
  const { t } = useTranslation();
  const label = t('documents.upload.category');
  const value = category ?? t('documents.upload.noCategory');

  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text weight="medium" color={category ? 'text' : 'textSecondary'}>
            {value}
          </Text>
        </View>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  text: { flex: 1 },
});
