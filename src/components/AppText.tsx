import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography } from '@/constants/tokens';

export const TONE_COLORS = {
  primary: colors.textPrimary,
  secondary: colors.textSecondary,
  tertiary: colors.textTertiary,
  accent: colors.accent,
  onAccent: colors.onAccent,
  danger: colors.danger,
  warning: colors.warning,
  info: colors.info,
} as const;

export type Tone = keyof typeof TONE_COLORS;

const toneStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(TONE_COLORS).map(([tone, color]) => [tone, { color }])),
);

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

export const MAX_FONT_SCALE = 2;
/** For headings, and for labels in a bar of fixed height. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

export function AppText({
  variant = 'body',
  tone = 'primary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], toneStyles[tone], style]}
    />
  );
}
