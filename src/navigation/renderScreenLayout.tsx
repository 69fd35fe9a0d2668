import type { ReactElement } from 'react';
import { RouteErrorBoundary } from '../components/RouteErrorBoundary';

export function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <RouteErrorBoundary>{children}</RouteErrorBoundary>;
}
