import { useKeyEventListener } from 'expo-key-event';

import type { KeyHandler } from './keyPress';

function getKeyName(keyCode: string): string {
  if (keyCode === 'Space') return ' ';
  return keyCode.startsWith('Key') ? keyCode.slice('Key'.length).toLowerCase() : keyCode;
}

/** Listens to a hardware keyboard. The listener takes the focus, so disable it while a text field is in use. */
export function useHardwareKeys(handleKey: KeyHandler, isEnabled = true): void {
  useKeyEventListener(
    ({ key, shiftKey, ctrlKey, metaKey }) => {
      if (!isEnabled) return;
      handleKey({
        key: getKeyName(key),
        isShiftDown: Boolean(shiftKey),
        isCommandDown: Boolean(ctrlKey || metaKey),
      });
    },
    { listenOnMount: isEnabled, captureModifiers: true, preventReload: true },
  );
}
