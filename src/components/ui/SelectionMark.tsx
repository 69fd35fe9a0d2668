import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  size?: number;
}

export const SelectionMark = ({
  isSelected,
  size = 24,
}: SelectionMarkProps): ReactElement =>
  isSelected ? (
    <Icon name="checkmark-circle" size={size} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={size} />
  );
