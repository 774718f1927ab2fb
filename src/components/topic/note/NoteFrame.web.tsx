import type { ReactNode } from 'react';

import { fontFamilies } from '@/constants/tokens';

import { NOTE_INPUT_LABEL } from './noteStyles';

/** Each font weight is a family of its own, so a browser would otherwise synthesise a faint bold. */
const FRAME_CSS = `
  .note-frame { display: contents; color-scheme: dark; }
  .note-frame :is(b, h1, h2, h3, h4, h5, h6) { font-family: ${fontFamilies.extraBold}; font-synthesis-weight: none; }
`;

function labelControls(frame: HTMLDivElement): void {
  const input = frame.querySelector('[contenteditable="true"]:not([role][aria-label])');
  input?.setAttribute('role', 'textbox');
  input?.setAttribute('aria-multiline', 'true');
  input?.setAttribute('aria-label', NOTE_INPUT_LABEL);
  for (const checkbox of frame.querySelectorAll('input:not([aria-label])')) {
    checkbox.setAttribute('aria-label', checkbox.closest('li')?.textContent || 'Empty item');
  }
}

function observeControls(frame: HTMLDivElement): () => void {
  const observer = new MutationObserver(() => labelControls(frame));
  observer.observe(frame, { subtree: true, childList: true, attributeFilter: ['role'] });
  labelControls(frame);
  return () => observer.disconnect();
}

/** In a browser the library ignores accessibility props, so this names the controls that it renders. */
export function NoteFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <div ref={observeControls} className="note-frame">
      <style>{FRAME_CSS}</style>
      {children}
    </div>
  );
}
