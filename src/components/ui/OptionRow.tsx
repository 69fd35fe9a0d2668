import type { ReactElement } from 'react';
import { RowContent, type RowContentProps } from './RowContent';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
  'aria-label'?: string;
}

export const OptionRow = ({
  isSelected,
  onPress,
  role = 'radio',
  isDisabled,
  trailing,
  'aria-label': ariaLabel,
  ...contentProps
}: OptionRowProps): ReactElement => (
  <Touchable
    role={role}
    aria-label={ariaLabel}
    aria-checked={isSelected}
    disabled={isDisabled}
    onPress={() => onPress()}
  >
    <RowContent
      titleColor={isDisabled ? 'textMuted' : 'text'}
      {...contentProps}
      trailing={
        <>
          {trailing}
          {!isDisabled && <SelectionMark isSelected={isSelected} />}
        </>
      }
    />
  </Touchable>
);
