import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';
import { formatCount } from '@/src/lib/model/text';
import { useStartTrial } from '@/src/lib/plans/useStartTrial';

import { Button } from '../Button';

export function StartTrialButton({
  dayCount,
  size,
}: {
  dayCount: number;
  size: 'large' | 'compact';
}): ReactElement {
  const { startTrial, isPending } = useStartTrial();
  return (
    <Button
      label={`Try Personal free for ${formatCount(dayCount, 'day')}`}
      size={size}
      busy={isPending}
      onPress={startTrial}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // With the default padding, the label wraps in a 320-point window.
  button: { paddingHorizontal: spacing.sm },
});
