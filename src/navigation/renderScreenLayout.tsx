import type { ReactElement } from 'react';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';

export function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
