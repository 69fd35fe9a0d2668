import type { ReactElement } from 'react';

interface SelectFieldProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange(value: Value): void;
}

export const SelectField = <Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectFieldProps<Value>): ReactElement => (
  <label>
    {label}
    <select
      value={value}
      onChange={event => onChange(event.target.value as Value)}
    >
      {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
        <option key={option} value={option}>
          {optionLabel}
        </option>
      ))}
    </select>
  </label>
);
