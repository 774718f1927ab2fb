export interface KeyPress {
  /** A key name as in the DOM ("Enter", "ArrowUp", " "), or a lower-case letter. */
  key: string;
  isShiftDown: boolean;
  /** Command on Apple keyboards, Control elsewhere. */
  isCommandDown: boolean;
}

/** Returns true when it handled the key. */
export type KeyHandler = (keyPress: KeyPress) => boolean;
