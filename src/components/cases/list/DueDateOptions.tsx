import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/RuntimeContext';
import { formatDate } from '../../../utils/formatDate';
import { Icon, ListCard, ListRow, OptionRow, Section } from '../../ui';
import {
  DUE_PRESETS,
  setRangeBound,
  type DueFilter,
  type DueRange,
} from './caseFilters';

const BOUNDS = ['from', 'to'] as const;

interface BoundEdit {
  bound: keyof DueRange;
  initialDate: Date;
  previousDue: DueFilter | undefined;
}

export interface DueDateOptionsProps {
  due: DueFilter | undefined;
  now: number;
  onChange(due: DueFilter | undefined): void;
}

export const DueDateOptions = ({
  due,
  now,
  onChange,
}: DueDateOptionsProps): ReactElement => {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [edit, setEdit] = useState<BoundEdit>();
  const range = typeof due === 'object' ? due : {};

  // The iOS calendar reports no tap on its highlighted date, so that date applies as it opens.
  const startEdit = (bound: keyof DueRange): void => {
    const time = range[bound] ?? range.from ?? Math.min(range.to ?? now, now);
    setEdit({ bound, initialDate: new Date(time), previousDue: due });
    onChange(setRangeBound(range, bound, time));
  };

  const endEdit = (nextDue: DueFilter | undefined): void => {
    setEdit(undefined);
    onChange(nextDue);
  };

  return (
    <>
      {/* The inline calendar of iOS needs the presets' space. */}
      {!edit && (
        <ListCard role="radiogroup">
          {DUE_PRESETS.map(preset => (
            <OptionRow
              key={preset}
              title={t(`caseList.due.${preset}`)}
              isSelected={due === preset}
              onPress={() => onChange(preset)}
            />
          ))}
        </ListCard>
      )}
      <Section title={t('caseList.due.range')}>
        <ListCard>
          {BOUNDS.map(bound => (
            <ListRow
              key={bound}
              title={t(`caseList.due.${bound}`)}
              titleColor={bound === edit?.bound ? 'primary' : 'text'}
              titleWeight={bound === edit?.bound ? 'semibold' : 'regular'}
              value={
                range[bound] === undefined
                  ? t('caseList.due.anyDate')
                  : formatDate(range[bound])
              }
              trailing={<Icon name="calendar-outline" color="primary" />}
              onPress={() =>
                bound === edit?.bound ? endEdit(due) : startEdit(bound)
              }
            />
          ))}
        </ListCard>
      </Section>
      {edit && (
        <DatePicker
          key={edit.bound}
          value={edit.initialDate}
          onSelect={date =>
            endEdit(setRangeBound(range, edit.bound, date.getTime()))
          }
          onDismiss={() => endEdit(edit.previousDue)}
        />
      )}
    </>
  );
};
