import type { TextInputProps, ViewProps } from 'react-native';

import type { KeyHandler } from './keyPress';

/** Props that make Return in a multiline field call `handleKey`, adding no line and keeping the keyboard up. */
export function getEntryKeyProps(handleKey: KeyHandler): TextInputProps {
  return {
    submitBehavior: 'submit',
    onSubmitEditing: () => handleKey({ key: 'Enter', isShiftDown: false, isCommandDown: false }),
  };
}

/** Props for a view whose buttons must leave the focus in the text field. Native buttons never take it. */
export const KEEP_FOCUS_PROPS: ViewProps = {};
