import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion, spacing } from '@/constants/tokens';

/** A view that fades and slides in once when it mounts. Reanimated skips this under reduced motion. */
export function Entrance({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.durationMs, easing: Easing.out(Easing.exp) }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.xl }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
