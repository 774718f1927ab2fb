import AsyncStorage from '@react-native-async-storage/async-storage';

import { subscribeToForeground } from '@/src/lib/device/appState';
import { tryAcquireLock } from '@/src/lib/device/locks';
import { getIsOnline, subscribeToNetwork } from '@/src/lib/device/network';
import { computeSha256 } from '@/src/lib/device/sha256';
import { reportError } from '@/src/lib/errorReporting';
import { getFirebase } from '@/src/lib/firebase/client';
import { createSyncServer } from '@/src/lib/firebase/createSyncServer';
import { createId } from '@/src/lib/model/ids';
import { SyncEngine } from '@/src/lib/sync/syncEngine';
import { systemClock } from '@/src/lib/sync/timing';

import { showSyncNotice } from './syncNotices';

/** Has no side effects until it is started. */
export function createDeviceEngine(userId: string): SyncEngine {
  return new SyncEngine({
    userId,
    server: createSyncServer(getFirebase(), userId, computeSha256),
    storage: AsyncStorage,
    clock: systemClock,
    generateId: createId,
    tryAcquireLock,
    showNotice: showSyncNotice,
    reportError,
  });
}

/** Starts `engine` and feeds it the device's network and foreground events. Returns a function that stops it. */
export function startDeviceEngine(engine: SyncEngine): () => void {
  void engine.start(getIsOnline());
  const unsubscribeFromNetwork = subscribeToNetwork((isOnline) => engine.reconnect(isOnline));
  const unsubscribeFromForeground = subscribeToForeground((isForeground) => {
    if (isForeground) engine.reconnect(getIsOnline());
    else engine.saveOpenMaps();
  });
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
    engine.stop().catch(reportError);
  };
}
