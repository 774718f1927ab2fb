import type { KeyboardEvent, MouseEvent } from 'react';

import type { KeyHandler } from './keyPress';

/** Safari reports the key that ends an IME composition only by this key code. */
const COMPOSITION_KEY_CODE = 229;

export function getEntryKeyProps(handleKey: KeyHandler): {
  rows: number;
  onKeyPress: (event: KeyboardEvent) => void;
} {
  return {
    rows: 1,
    onKeyPress: (event) => {
      if (event.nativeEvent.isComposing || event.keyCode === COMPOSITION_KEY_CODE) return;
      const keyPress = {
        key: event.key,
        isShiftDown: event.shiftKey,
        isCommandDown: event.ctrlKey || event.metaKey,
      };
      if (handleKey(keyPress)) event.preventDefault();
    },
  };
}

export const KEEP_FOCUS_PROPS = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };
