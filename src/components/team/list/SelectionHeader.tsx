import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, StackHeader, useAnnouncement } from '../../ui';
import type { CaseSelection } from './useCaseSelection';

interface SelectionHeaderProps {
  selection: CaseSelection;
}

export const SelectionHeader = ({
  selection,
}: SelectionHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const total = selection.cases.length;
  const title =
    total > 0
      ? t('team.selection.title', { total })
      : t('team.selection.prompt');
  useAnnouncement(title);

  return (
    <StackHeader
      title={title}
      start={
        <HeaderButton
          label={t('common.cancel')}
          onPress={selection.endSelection}
        />
      }
      end={
        total > 0 && (
          <HeaderButton
            label={t('common.clear')}
            onPress={selection.resetSelection}
          />
        )
      }
    />
  );
};
