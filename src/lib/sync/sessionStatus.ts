import { ROOT_TOPIC_ID } from '@/src/lib/model/records';

import type { MapSessionStatus } from './mapSessionTypes';
import type { OpQueue } from './queue/opQueue';
import type { MapReplica } from './replica/mapReplica';

function getPhase(replica: MapReplica | null, isOffline: boolean): MapSessionStatus['phase'] {
  if (!replica?.isLoaded) return 'loading';
  if (replica.isDenied) return 'denied';
  if (replica.view.document.getTopic(ROOT_TOPIC_ID)) return 'ready';
  return isOffline ? 'unavailable' : 'loading';
}

export function computeSessionStatus(
  userId: string,
  queue: OpQueue,
  replica: MapReplica | null,
  isOffline: boolean,
): MapSessionStatus {
  const state = replica?.copy.state;
  return {
    phase: getPhase(replica, isOffline),
    isComplete: state?.isComplete ?? false,
    map: state?.map ? queue.applyMapChanges(state.map) : queue.buildCreatedMap(userId),
    role: state?.role ?? (queue.creationOp ? 'owner' : null),
    pendingCount: queue.waitingChangeCount,
    isOffline,
  };
}
