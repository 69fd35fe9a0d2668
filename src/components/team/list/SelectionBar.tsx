import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '../../ui';
import { MAX_SELECTED_COUNT, type CaseSelection } from './useCaseSelection';

interface SelectionBarProps {
  selection: CaseSelection;
  onAssign(): void;
}

function getHint(
  { status, cases }: CaseSelection,
  t: TFunction,
): string | undefined {
  if (status === 'incomplete') {
    return t('team.selection.incomplete');
  }
  return cases.length === MAX_SELECTED_COUNT
    ? t('team.selection.limit', { total: MAX_SELECTED_COUNT })
    : undefined;
}

export const SelectionBar = ({
  selection,
  onAssign,
}: SelectionBarProps): ReactElement => {
  const { t } = useTranslation();
  const count = selection.cases.length;

  return (
    <ActionBar hint={getHint(selection, t)}>
      <Button
        icon="person-add-outline"
        label={
          count > 0
            ? t('team.selection.assign', { count })
            : t('team.selection.assignNone')
        }
        isDisabled={count === 0}
        isBusy={selection.status === 'loading'}
        onPress={onAssign}
      />
    </ActionBar>
  );
};
