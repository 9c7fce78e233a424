import type { PropsWithChildren } from 'react';

export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  return children;
}
