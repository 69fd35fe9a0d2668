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
  const [editedBound, setEditedBound] = useState<keyof DueRange>();
  const range = typeof due === 'object' ? due : {};

  return (
    <>
      {/* The inline calendar of iOS needs the presets' space. */}
      {!editedBound && (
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
              titleColor={bound === editedBound ? 'primary' : 'text'}
              titleWeight={bound === editedBound ? 'semibold' : 'regular'}
              value={
                range[bound] === undefined
                  ? t('caseList.due.anyDate')
                  : formatDate(range[bound])
              }
              trailing={<Icon name="calendar-outline" color="primary" />}
              onPress={() =>
                setEditedBound(bound === editedBound ? undefined : bound)
              }
            />
          ))}
        </ListCard>
      </Section>
      {editedBound && (
        <DatePicker
          key={editedBound}
          value={new Date(range[editedBound] ?? range.from ?? now)}
          onSelect={date => {
            onChange(setRangeBound(range, editedBound, date.getTime()));
            setEditedBound(undefined);
          }}
          onDismiss={() => setEditedBound(undefined)}
        />
      )}
    </>
  );
};
