import type { ReactNode } from 'react';

/** The native rich-text views need no wrapper. See NoteFrame.web.tsx. */
export function NoteFrame({ children }: { children: ReactNode }): ReactNode {
  return children;
}
