import type { ReactElement } from 'react';
import type { Observable } from '../../fakes/observable';
import { useObservable } from '../useObservable';

interface SwitchFieldProps {
  label: string;
  setting: Observable<boolean>;
}

export const SwitchField = ({
  label,
  setting,
}: SwitchFieldProps): ReactElement => {
  const isChecked = useObservable(setting);

  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={event => setting.setValue(event.target.checked)}
      />
    </label>
  );
};
