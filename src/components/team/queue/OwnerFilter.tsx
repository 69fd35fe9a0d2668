import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamMember } from '../../../types/api';
import { Button, FilterChip, useSheet } from '../../ui';
import { MemberPickerSheet } from '../MemberPickerSheet';

interface OwnerFilterProps {
  owner: TeamMember | undefined;
  onChange(owner: TeamMember | undefined): void;
}

function compareByName(first: TeamMember, second: TeamMember): number {
  return first.displayName.localeCompare(second.displayName);
}

export const OwnerFilter = ({
  owner,
  onChange,
}: OwnerFilterProps): ReactElement => {
  const { t } = useTranslation();
  const sheet = useSheet();

  const selectOwner = (member?: TeamMember): void => {
    onChange(member);
    sheet.close();
  };

  return (
    <>
      <FilterChip
        label={t('team.queue.owner')}
        value={owner?.displayName}
        onPress={sheet.open}
      />
      <MemberPickerSheet
        key={sheet.key}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('team.queue.ownerTitle')}
        selectedId={owner?.id}
        compareMembers={compareByName}
        onSelect={selectOwner}
        footer={
          owner && (
            <Button
              variant="soft"
              label={t('team.queue.anyOwner')}
              onPress={selectOwner}
            />
          )
        }
      />
    </>
  );
};
