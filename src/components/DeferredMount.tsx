import { useEffect, useState, type ReactNode } from 'react';

/**
 * Mounts `children` one frame after its parent, so that they do not delay the parent's first paint.
 * With useDeferredValue, every other update of an opening screen would restart their render.
 */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frameRequest = requestAnimationFrame(() => setIsMounted(true));
    return () => cancelAnimationFrame(frameRequest);
  }, []);
  return isMounted ? children : null;
}
