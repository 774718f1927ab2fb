import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/tokens';

import type { Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** "filled" adds a round background, for use above content. */
  variant?: 'plain' | 'filled';
  tone?: Tone;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  iconSize = variant === 'plain' ? 24 : 20,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  // A translucent background would turn grey above a light map theme, so only the icon is dimmed.
  const iconColor = variant === 'filled' && touchableProps.disabled ? colors.disabledIcon : undefined;
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, variant === 'filled' && styles.filled, style]}
    >
      <Icon name={icon} size={iconSize} tone={tone} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { opacity: 1, backgroundColor: colors.toolbar, borderWidth: 1, borderColor: colors.border },
});
