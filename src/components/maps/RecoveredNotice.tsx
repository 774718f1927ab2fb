import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSyncSummary } from '@/src/lib/mapSync/syncContext';
import { formatCount } from '@/src/lib/model/text';

import { Button } from '../Button';
import { Notice } from '../Notice';

export function RecoveredNotice(): ReactElement | null {
  const recoveredCount = useSyncSummary((summary) => summary.recoveredCount);
  if (recoveredCount === 0) return null;
  return (
    <Notice
      icon="time-outline"
      tone="warning"
      title={`${formatCount(recoveredCount, 'item')} in Recovered`}
      message="Unsaved work, kept for you."
      action={
        <Button
          label="Review"
          variant="secondary"
          size="pill"
          onPress={() => router.navigate('/recovered')}
        />
      }
    />
  );
}
