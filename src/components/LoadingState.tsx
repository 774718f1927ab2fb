import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/tokens';

import { AppText } from './AppText';

/** Fills its parent. For content that has no rows to show as a skeleton. */
export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
      <AppText tone="secondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
