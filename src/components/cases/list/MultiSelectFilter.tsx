import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../theme';
import { IconTile, ListCard, OptionRow, type IconName } from '../../ui';
import { FilterControl } from './FilterControl';

interface FilterOption<Value> {
  value: Value;
  label: string;
  icon: IconName;
  tone: Tone;
}

interface MultiSelectFilterProps<Value> {
  label: string;
  title: string;
  options: FilterOption<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
}

export const MultiSelectFilter = <Value extends string>({
  label,
  title,
  options,
  values,
  onChange,
}: MultiSelectFilterProps<Value>): ReactElement => {
  const { t } = useTranslation();
  const first = options.find(option => values.includes(option.value))?.label;

  const toggleValue = (value: Value): void =>
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );

  return (
    <FilterControl
      label={label}
      title={title}
      summary={
        first && values.length > 1
          ? t('caseList.filters.moreValues', {
              first,
              remainingCount: values.length - 1,
            })
          : first
      }
      onClear={() => onChange([])}
    >
      <ListCard>
        {options.map(option => (
          <OptionRow
            key={option.value}
            role="checkbox"
            title={option.label}
            titleWeight="medium"
            leading={
              <IconTile icon={option.icon} tone={option.tone} size={34} />
            }
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </ListCard>
    </FilterControl>
  );
};
