import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/storeHooks';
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
  const name = member.displayName;

  return (
    <OptionRow
      title={member.id === profile.id ? t('team.members.self', { name }) : name}
      subtitle={
        <>
          {t(`common.roles.${member.role}`)} · <WorkloadText member={member} />
        </>
      }
      leading={<Avatar name={name} />}
      trailing={
        isCurrentOwner && <Chip label={t('team.members.currentOwner')} />
      }
      isSelected={isSelected}
      isDisabled={isCurrentOwner}
      onPress={onPress}
    />
  );
};
