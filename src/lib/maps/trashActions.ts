import { showCallError } from '@/src/lib/callErrors';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { CallError } from '@/src/lib/model/api/callError';
import { deleteMapPermanentlyEndpoint, MAP_LIMIT_REASON, restoreMapEndpoint } from '@/src/lib/model/api/maps';
import type { MapInfo } from '@/src/lib/model/mapInfo';
import { confirmAction } from '@/src/lib/overlays/dialogs';
import { dismissToast, showToast } from '@/src/lib/overlays/toasts';
import { requestUpgrade } from '@/src/lib/plans/upgradeRequest';

/** Purging the largest map takes much longer than an ordinary call. */
const PURGE_TIMEOUT_MS = 120_000;

export async function restoreMap(map: MapInfo): Promise<void> {
  showToast('Restoring…');
  try {
    await callFunction(restoreMapEndpoint, { mapId: map.id });
    showToast('Restored to My Maps.', { tone: 'success' });
  } catch (error) {
    if (error instanceof CallError && error.reason === MAP_LIMIT_REASON) {
      dismissToast();
      if (await requestUpgrade('map-limit')) await restoreMap(map);
      return;
    }
    showCallError(error, { 'not-found': 'This map can no longer be restored.' });
  }
}

export async function deleteMapPermanently(map: MapInfo): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this map for good?',
    message: `“${map.title}” and all its notes, tasks and files will be gone. You can't undo this.`,
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (!isConfirmed) return;
  try {
    await callFunction(deleteMapPermanentlyEndpoint, { mapId: map.id }, PURGE_TIMEOUT_MS);
    showToast('Deleted for good.');
  } catch (error) {
    showCallError(error);
  }
}
