import { router } from 'expo-router';

import { useUnsentUploadCount } from '@/src/lib/files/filesContext';
import { signOutOfFirebase, waitForAuthState } from '@/src/lib/firebase/auth';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { useSyncEngine, useSyncSummary } from '@/src/lib/mapSync/syncContext';
import { revokeSessionsEndpoint } from '@/src/lib/model/api/account';
import { formatCount } from '@/src/lib/model/text';
import { confirmAction } from '@/src/lib/overlays/dialogs';
import { showToast } from '@/src/lib/overlays/toasts';

import { FAILURE_MESSAGES } from './failures';
import { useSession } from './session';
import { clearSignInProgress } from './signInProgress';
import { useAccountAction, type AccountAction } from './useAccountAction';

interface SignOutOptions {
  /** Also revokes the sessions of all other devices. */
  everywhere?: boolean;
  /** Opens the current screen again after the next sign-in. */
  keepRoute?: boolean;
}

const SAFE_MESSAGE = 'Your maps stay in your account. Their copies are removed from this device.';
const EVERYWHERE_MESSAGE = 'This device signs out now. Signing out your other devices takes up to an hour.';

/** Names what exists only on this device, or returns null when sign-out loses nothing. */
function useLossWarning(): string | null {
  const pendingCount = useSyncSummary((summary) => summary.pendingCount);
  const recoveredCount = useSyncSummary((summary) => summary.recoveredCount);
  const losses = [
    { count: pendingCount, noun: 'unsent change' },
    { count: useUnsentUploadCount(), noun: 'unsent file' },
    { count: recoveredCount, noun: 'recovered item' },
  ].flatMap(({ count, noun }) => (count > 0 ? formatCount(count, noun) : []));
  return losses.length > 0 ? `You will lose ${losses.join(' and ')} that only this device has.` : null;
}

/** Asks first. AccountScope clears the device's data once the account's screens have unmounted. */
export function useSignOut({ everywhere, keepRoute }: SignOutOptions = {}): AccountAction {
  const engine = useSyncEngine();
  const lossWarning = useLossWarning();

  async function signOut(): Promise<void> {
    // A session that is restored during the sign-out would reset isSignOutRequested, and keep the data.
    await waitForAuthState();
    if (everywhere) await callFunction(revokeSessionsEndpoint, {});
    if (!keepRoute) router.replace('/');
    clearSignInProgress();
    await engine.stop();
    useSession.setState({ isSignOutRequested: true });
    await signOutOfFirebase();
  }
  const action = useAccountAction(signOut, (failure) =>
    showToast(`Couldn't sign out. ${FAILURE_MESSAGES[failure]}`, { tone: 'error' }),
  );

  async function confirmSignOut(): Promise<void> {
    const message = lossWarning ?? SAFE_MESSAGE;
    const isConfirmed = await confirmAction({
      title: everywhere ? 'Sign out everywhere?' : 'Sign out?',
      message: everywhere ? `${EVERYWHERE_MESSAGE}\n\n${message}` : message,
      confirmLabel: 'Sign out',
      destructive: lossWarning !== null,
    });
    if (isConfirmed) action.run();
  }

  return { ...action, run: () => void confirmSignOut() };
}
