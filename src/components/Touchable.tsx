import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { motion } from '@/constants/tokens';
import { playHaptic } from '@/src/lib/device/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  feedback?: 'dim' | 'shrink';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every tappable control: a role, visible press feedback and a haptic. */
export function Touchable({
  onPress,
  feedback = 'dim',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => {
        playHaptic('tap');
        onPress();
      }}
      style={({ pressed }) => [
        pressableProps.disabled && styles.disabled,
        style,
        pressed && styles[feedback],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dim: { opacity: 0.6 },
  shrink: { opacity: 0.85, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.45 },
});
