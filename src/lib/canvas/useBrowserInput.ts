import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { WheelInput } from './wheelTypes';

/** React Native has no wheel event. On an iPad a trackpad reaches the pan and pinch gestures instead. */
export function useBrowserInput(
  _viewRef: RefObject<View | null>,
  _onWheel: (input: WheelInput) => void,
): void {}
