import { memo, type ReactNode } from 'react';

interface FreezeProps {
  isFrozen: boolean;
  children: ReactNode;
}

/** Keeps its previous children while `isFrozen`, so content does not change during an exit animation. */
export const Freeze = memo(
  ({ children }: FreezeProps): ReactNode => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);
