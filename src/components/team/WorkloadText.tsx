import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamMember } from '../../types/api';
import { Text } from '../ui';

interface WorkloadTextProps {
  member: TeamMember;
}

export const WorkloadText = ({ member }: WorkloadTextProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Text variant="caption" color="textMuted">
      {t('team.members.open', { total: member.openCount })}
      {member.overdueCount > 0 && (
        <>
          {' · '}
          <Text variant="caption" color="danger">
            {t('team.members.overdue', { total: member.overdueCount })}
          </Text>
        </>
      )}
    </Text>
  );
};
