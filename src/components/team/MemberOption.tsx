import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/storeHooks';
import { spacing } from '../../theme';
import type { TeamMember } from '../../types/api';
import { Avatar, Chip, OptionRow } from '../ui';
import { WorkloadText } from './WorkloadText';

interface MemberOptionProps {
  member: TeamMember;
  isSelected: boolean;
  isCurrentOwner: boolean;
  onPress(): void;
}

export const MemberOption = ({
  member,
  isSelected,
  isCurrentOwner,
  onPress,
}: MemberOptionProps): ReactElement => {
  const { t } = useTranslation();
  const profile = useProfile();
  const { displayName: name, openCount, overdueCount } = member;
  const title =
    member.id === profile.id ? t('team.members.self', { name }) : name;
  const role = t(`common.roles.${member.role}`);
  const label = t('team.members.workloadLabel', {
    name: `${title}, ${role}`,
    openCount,
    overdueCount,
  });
  const ownerText = t('team.members.currentOwner');

  return (
    <OptionRow
      aria-label={isCurrentOwner ? `${label}, ${ownerText}` : label}
      title={title}
      subtitle={
        <>
          {role} · <WorkloadText member={member} />
        </>
      }
      leading={<Avatar name={name} />}
      isSelected={isSelected}
      isDisabled={isCurrentOwner}
      onPress={onPress}
    >
      {isCurrentOwner && (
        <View style={styles.ownerChip}>
          <Chip icon="person" label={ownerText} />
        </View>
      )}
    </OptionRow>
  );
};

const styles = StyleSheet.create({
  ownerChip: { flexDirection: 'row', marginTop: spacing.xs },
});
