import { router } from 'expo-router';

import { showToast } from '@/src/lib/overlays/toasts';
import type { SyncNotice } from '@/src/lib/sync/syncDependencies';

const VIEW_RECOVERED = { label: 'View', onPress: () => router.navigate('/recovered') };

const NOTICE_MESSAGES: Record<SyncNotice, string> = {
  'changes-refused': 'Some changes could not be saved',
  'topic-deleted': 'Topic deleted. Your text is in Recovered.',
  'map-limit': 'Map limit reached. Your new map is in Recovered.',
  'storage-full':
    'This device is out of storage. Free up space, or keep Offshoot open until your changes sync.',
};

export function showSyncNotice(notice: SyncNotice): void {
  showToast(NOTICE_MESSAGES[notice], {
    tone: 'error',
    action: notice === 'storage-full' ? undefined : VIEW_RECOVERED,
  });
}
