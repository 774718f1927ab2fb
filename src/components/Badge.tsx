import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/tokens';

import { AppText } from './AppText';

const VARIANTS = {
  neutral: { tone: 'secondary', backgroundColor: colors.surface },
  accent: { tone: 'accent', backgroundColor: colors.accentTint },
  danger: { tone: 'onAccent', backgroundColor: colors.danger },
} as const;

interface BadgeProps {
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function Badge({ label, variant = 'neutral' }: BadgeProps): ReactElement {
  const { tone, backgroundColor } = VARIANTS[variant];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
