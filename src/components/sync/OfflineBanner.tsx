import type { ReactElement } from 'react';

import { Notice } from '@/src/components/Notice';
import { useSyncSummary } from '@/src/lib/mapSync/syncContext';
import { formatCount } from '@/src/lib/model/text';

export function OfflineBanner(): ReactElement | null {
  const pendingCount = useSyncSummary((summary) => (summary.isOffline ? summary.pendingCount : null));
  if (pendingCount === null) return null;
  const message =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} will sync when you reconnect.`
      : 'Keep working. Changes sync when you reconnect.';
  return <Notice icon="cloud-offline-outline" tone="warning" title="You're offline" message={message} />;
}
