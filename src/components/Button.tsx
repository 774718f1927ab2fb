import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/tokens';

import { AppText, TONE_COLORS, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_TONES = {
  primary: 'onAccent',
  secondary: 'primary',
  outline: 'accent',
  link: 'accent',
  danger: 'onAccent',
  dangerLink: 'danger',
} as const satisfies Record<string, Tone>;

const SIZE_TEXT_VARIANTS = { large: 'section', compact: 'rowTitle', pill: 'label' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_TONES;
  /** "large" is 56 high, "compact" 48 (for sheets), "pill" 44 and fully rounded. */
  size?: keyof typeof SIZE_TEXT_VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const tone = VARIANT_TONES[variant];
  return (
    <Touchable
      onPress={onPress}
      feedback="shrink"
      disabled={disabled || busy}
      aria-label={accessibilityLabel}
      aria-busy={busy}
      style={[styles.button, styles[size], styles[variant], busy && styles.busy, style]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={size === 'pill' ? 18 : 22} tone={tone} />}
        <AppText variant={SIZE_TEXT_VARIANTS[size]} tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
      {busy && <ActivityIndicator aria-hidden color={TONE_COLORS[tone]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    borderRadius: radii.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  busy: { opacity: 1 },
  hidden: { opacity: 0 },
  large: { minHeight: sizes.control },
  compact: { minHeight: sizes.compactControl },
  pill: { minHeight: sizes.touchTarget, borderRadius: radii.pill, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  outline: { borderWidth: 1.5, borderColor: colors.accent },
  link: {},
  danger: { backgroundColor: colors.danger },
  dangerLink: {},
});
