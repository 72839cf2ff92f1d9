import { useDeferredValue, type ReactNode } from 'react';

/** For what starts out of sight, so that what is in sight is drawn without waiting for it. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
