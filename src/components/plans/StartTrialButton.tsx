import type { ReactElement } from 'react';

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
    />
  );
}
