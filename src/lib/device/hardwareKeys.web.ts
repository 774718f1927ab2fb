import { useEffect, useEffectEvent } from 'react';

import type { KeyHandler } from './keyPress';

const FOCUS_NAVIGATION_KEYS = ['Tab', 'Enter', ' '];

/** A text field keeps every key. A control that was reached by keyboard keeps those that operate or leave it. */
function belongsToTarget({ target, key }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  if (target.closest('input, textarea, [contenteditable]')) return true;
  return FOCUS_NAVIGATION_KEYS.includes(key) && target === keyboardFocusedElement;
}

// Read at focus time, because any later key press makes :focus-visible match a clicked control too.
let keyboardFocusedElement: Element | null = null;
window.addEventListener('focusin', () => {
  keyboardFocusedElement = document.querySelector(':focus-visible');
});

export function useHardwareKeys(handleKey: KeyHandler, isEnabled = true): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (belongsToTarget(event)) return;
    const key = event.key.length === 1 ? event.key.toLowerCase() : event.key;
    if (handleKey({ key, isShiftDown: event.shiftKey, isCommandDown: event.ctrlKey || event.metaKey })) {
      event.preventDefault();
      event.stopPropagation();
    }
  });
  useEffect(() => {
    if (!isEnabled) return undefined;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener, { capture: true });
    return () => window.removeEventListener('keydown', listener, { capture: true });
  }, [isEnabled]);
}
