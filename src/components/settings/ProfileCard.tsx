import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/storeHooks';
import { layout, spacing } from '../../theme';
import { Avatar, Card, Chip, Text } from '../ui';

export const ProfileCard = (): ReactElement => {
  const { t } = useTranslation();
  const { displayName, email, role } = useProfile();

  return (
    <Card accessible style={styles.card}>
      <Avatar name={displayName} size={48} />
      <View style={styles.details}>
        <View style={styles.identity}>
          <Text weight="semibold">{displayName}</Text>
          <Text variant="caption" color="textMuted">
            {email}
          </Text>
        </View>
        <Chip tone="primary" label={t(`common.roles.${role}`)} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: layout.cardGap,
    paddingVertical: spacing.md,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 6,
  },
  identity: { maxWidth: '100%' },
});
