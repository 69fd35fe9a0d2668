import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShortDate } from '../../../utils/formatDate';
import type { DueFilter } from './caseFilters';
import { DueDateOptions, type DueDateOptionsProps } from './DueDateOptions';
import { FilterControl } from './FilterControl';

function describeDueFilter(
  due: DueFilter,
  now: number,
  t: TFunction,
): string | undefined {
  if (typeof due === 'string') {
    return t(`caseList.due.${due}`);
  }
  const [from, to] = [due.from, due.to].map(bound =>
    bound === undefined ? undefined : formatShortDate(bound, now),
  );
  if (from && to) {
    return from === to ? from : t('caseList.due.betweenDates', { from, to });
  }
  return from
    ? t('caseList.due.fromDate', { date: from })
    : to && t('caseList.due.untilDate', { date: to });
}

export const DueDateFilter = ({
  due,
  now,
  onChange,
}: DueDateOptionsProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <FilterControl
      label={t('caseList.filters.due')}
      title={t('caseList.filters.dueTitle')}
      summary={due && describeDueFilter(due, now, t)}
      onClear={() => onChange(undefined)}
    >
      <DueDateOptions due={due} now={now} onChange={onChange} />
    </FilterControl>
  );
};
