import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { WheelInput } from './wheelTypes';

/** React Native has no wheel event. On tablets a trackpad reaches the pan and pinch gestures instead. */
export function useWheel(_viewRef: RefObject<View | null>, _onWheel: (input: WheelInput) => void): void {}
