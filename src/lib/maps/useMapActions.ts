import { TRASH_RETENTION_DAYS } from '@/constants/limits';
import { useUserId } from '@/src/lib/account/session';
import { showCallError } from '@/src/lib/callErrors';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import { deleteMapEndpoint, mapTitleSchema } from '@/src/lib/model/api/maps';
import { removeMemberEndpoint } from '@/src/lib/model/api/sharing';
import type { BranchData } from '@/src/lib/model/branchData';
import { extractBranch } from '@/src/lib/model/commands/extractBranch';
import { restrictAssignees } from '@/src/lib/model/commands/restrictAssignees';
import type { MapInfo } from '@/src/lib/model/mapInfo';
import { getCopyTitle } from '@/src/lib/model/mapTitle';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { confirmAction, promptText } from '@/src/lib/overlays/dialogs';
import { dismissToast, showToast } from '@/src/lib/overlays/toasts';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';

import { restoreMap } from './trashActions';
import { useCreateMap } from './useCreateMap';

/** Shows its own dialogs and messages, and resolves with whether the action was carried out. */
type MapAction = (map: MapInfo) => Promise<boolean>;
export type MapActions = Record<'renameMap' | 'duplicateMap' | 'deleteMap' | 'leaveMap', MapAction>;

function describeDeletion(map: MapInfo, isPending: boolean): string {
  if (isPending) return `“${map.title}” hasn't synced yet, so you won't be able to restore it.`;
  return [
    `“${map.title}” moves to the Trash, where you can restore it for ${TRASH_RETENTION_DAYS} days.`,
    map.memberIds.length > 1 && 'Everyone you shared it with loses access.',
    map.isPublished && 'Its public link stops working.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Resolves with null when neither this device nor the server can supply the whole map. */
async function readMapContent(engine: SyncEngine, mapId: string): Promise<BranchData | null> {
  const session = await engine.loadMap(mapId);
  const { phase, isComplete } = session.getStatus();
  const content =
    phase === 'ready' && isComplete ? extractBranch(session.document, mapId, ROOT_TOPIC_ID) : null;
  session.release();
  return content;
}

export function useMapActions(): MapActions {
  const userId = useUserId();
  const engine = useSyncEngine();
  const createMap = useCreateMap();
  const isPendingMap = (map: MapInfo): boolean =>
    engine.getSummary().pendingMaps.some(({ id }) => id === map.id);

  async function renameMap(map: MapInfo): Promise<boolean> {
    const title = await promptText({
      title: 'Rename map',
      label: 'Title',
      initialValue: map.title,
      confirmLabel: 'Rename',
      schema: mapTitleSchema,
    });
    if (title === null || title === map.title) return false;
    await engine.updateMap(map.id, { title });
    return true;
  }

  async function duplicateMap(map: MapInfo): Promise<boolean> {
    showToast('Making a copy…');
    const content = await readMapContent(engine, map.id);
    if (!content) {
      showToast("Couldn't load the whole map. Check your connection and try again.", { tone: 'error' });
      return false;
    }
    dismissToast();
    const copyId = await createMap({
      title: getCopyTitle(map.title),
      themeId: map.themeId,
      content: restrictAssignees(content, { [userId]: 'owner' }),
    });
    if (copyId) showToast('This is your copy.', { tone: 'success' });
    return copyId !== null;
  }

  /** Runs a request that ends this user's access to `map`, unless it would get their unsent edits refused. */
  async function endMapAccess(
    map: MapInfo,
    progressMessage: string,
    sendRequest: () => Promise<unknown>,
  ): Promise<boolean> {
    if (engine.getPendingPatches().has(map.id)) {
      showToast('This map has changes waiting to sync. Try again once they are saved.', { tone: 'error' });
      return false;
    }
    showToast(progressMessage);
    try {
      await sendRequest();
      return true;
    } catch (error) {
      showCallError(error);
      return false;
    }
  }

  async function deleteMap(map: MapInfo): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: 'Delete this map?',
      message: describeDeletion(map, isPendingMap(map)),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return false;
    // Checked again, because the map can reach the server while the dialog is open.
    if (isPendingMap(map)) {
      await engine.discardMap(map.id);
      return true;
    }
    const isDeleted = await endMapAccess(map, 'Deleting…', () =>
      callFunction(deleteMapEndpoint, { mapId: map.id }),
    );
    if (isDeleted) {
      showToast('Moved to the Trash.', { action: { label: 'Undo', onPress: () => void restoreMap(map) } });
    }
    return isDeleted;
  }

  async function leaveMap(map: MapInfo): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: 'Leave this map?',
      message: `You lose access to “${map.title}” until its owner invites you again. Your open tasks on it are unassigned.`,
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (!isConfirmed) return false;
    const hasLeft = await endMapAccess(map, 'Leaving…', () =>
      callFunction(removeMemberEndpoint, { mapId: map.id, userId }),
    );
    if (hasLeft) showToast('You left the map.');
    return hasLeft;
  }

  return { renameMap, duplicateMap, deleteMap, leaveMap };
}
