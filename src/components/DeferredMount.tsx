import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render after its parent's first, so that they do not delay that one. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
