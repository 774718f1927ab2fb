import { useKeyboardState } from 'react-native-keyboard-controller';

/** 0 while the on-screen keyboard is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
