import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Persister } from '@tanstack/react-query-persist-client';

import { clearAccountFiles } from '@/src/lib/files/accountFiles';
import { getAccountKeyPrefix } from '@/src/lib/model/storageKeys';
import { useDialogStore } from '@/src/lib/overlays/dialogs';
import { dismissToast, showToast } from '@/src/lib/overlays/toasts';

import { useSession } from './session';

async function clearAccountData(userId: string, persister: Persister): Promise<void> {
  // Also cancels a throttled write, which would store the cache again.
  await persister.removeClient();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getAccountKeyPrefix(userId))));
  await clearAccountFiles(userId);
}

/**
 * Call it when the account's screens have unmounted, so that nothing writes after the data is cleared.
 * A session that the server ended keeps its data, so that the queue is sent when the same account returns.
 */
export async function handleSessionEnd(userId: string, persister: Persister): Promise<void> {
  // Overlays outlive the scope, and can name the account's maps.
  useDialogStore.setState({ queue: [] });
  dismissToast();

  const session = useSession.getState();
  if (session.isSignOutRequested) await clearAccountData(userId, persister);
  else if (session.userId === null)
    showToast('You were signed out. Sign in again to pick up where you were.');
}
