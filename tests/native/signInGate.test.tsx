import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, Slot } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';
import * as Passkeys from 'react-native-passkeys';

import AuthLayout from '@/app/(auth)/_layout';
import { CodeScreen } from '@/src/components/auth/CodeScreen';
import { EmailScreen } from '@/src/components/auth/EmailScreen';
import { RootNavigator } from '@/src/components/auth/RootNavigator';
import { WelcomeScreen } from '@/src/components/auth/WelcomeScreen';
import { Button } from '@/src/components/Button';
import { useSession } from '@/src/lib/account/session';
import { clearSignInProgress } from '@/src/lib/account/signInProgress';
import { useSignOut } from '@/src/lib/account/useSignOut';
import { clearAccountFiles } from '@/src/lib/files/accountFiles';
import {
  signInWithToken,
  signOutOfFirebase,
  subscribeToAuthUser,
  waitForAuthState,
} from '@/src/lib/firebase/auth';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { verifySignInCodeEndpoint } from '@/src/lib/model/api/account';
import { CallError } from '@/src/lib/model/api/callError';
import { ServicesContext } from '@/src/lib/services/services';

import { pressButtons } from './support/pressButtons';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('react-native-passkeys', () => ({ isSupported: jest.fn(), get: jest.fn() }));
jest.mock('@/src/lib/firebase/auth', () => ({
  signInWithToken: jest.fn(),
  signOutOfFirebase: jest.fn(),
  subscribeToAuthUser: jest.fn(),
  waitForAuthState: jest.fn(),
}));
jest.mock('@/src/lib/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('@/src/lib/firebase/profile', () => ({}));
jest.mock('@/src/lib/account/useProfile', () => ({
  useProfile: () => ({ displayName: 'Sam' }),
  useProfileQuery: () => ({ data: { displayName: 'Sam' } }),
}));
jest.mock('@/src/lib/overlays/dialogs', () => ({
  ...jest.requireActual('@/src/lib/overlays/dialogs'),
  confirmAction: async () => true,
}));
jest.mock('@/src/lib/mapSync/syncContext', () => ({
  useSyncEngine: () => ({ stop: jest.fn() }),
  useSyncSummary: (select) => select({}),
}));
jest.mock('@/src/lib/files/filesContext', () => ({ useUnsentUploadCount: () => 0 }));
jest.mock('@/src/lib/files/accountFiles', () => ({ clearAccountFiles: jest.fn() }));
jest.mock('@/src/components/sync/SyncProvider', () => ({ SyncProvider: ({ children }) => children }));
jest.mock('@/src/components/files/FilesProvider', () => ({ FilesProvider: ({ children }) => children }));
jest.mock('@/src/components/maps/MapListSync', () => ({ MapListSync: () => null }));
jest.mock('@/src/components/tasks/MyTasksSync', () => ({ MyTasksSync: () => null }));
jest.mock('@/src/components/plans/TrialOffer', () => ({}));

const SERVICES = { config: { webUrl: 'https://offshoot.example' } };

function SignOutButton({ label, keepRoute }) {
  return <Button label={label} onPress={useSignOut({ keepRoute }).run} />;
}

const ROUTES = {
  _layout: () => (
    <ServicesContext value={SERVICES}>
      <RootNavigator />
    </ServicesContext>
  ),
  '(auth)/_layout': AuthLayout,
  '(auth)/welcome': WelcomeScreen,
  '(auth)/email': EmailScreen,
  '(auth)/code': CodeScreen,
  '(tabs)/_layout': () => <Slot />,
  '(tabs)/index': () => <Text>My Maps</Text>,
  'p/[slug]': () => <Text>Public map</Text>,
  'map/[id]': () => <Text>Editor</Text>,
  'invite/[id]': () => <SignOutButton label="Switch account" keepRoute />,
  'settings/profile': () => <SignOutButton label="Sign out" />,
};

const emitAuthUser = (userId) => subscribeToAuthUser.mock.lastCall[0](userId);
const setAuthUser = (userId) => act(async () => emitAuthUser(userId));

/** An undefined `userId` leaves the session unknown. */
async function launchApp(initialUrl, userId) {
  renderRouter(ROUTES, { initialUrl });
  await act(async () => userId !== undefined && emitAuthUser(userId));
}

async function openCodeScreen() {
  await launchApp('/', null);
  await pressButtons('Continue with e-mail');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), ' Sam@Example.com ');
  await pressButtons('Send code');
  return screen.findByLabelText('Six-digit code');
}

beforeEach(async () => {
  jest.clearAllMocks();
  useSession.setState(useSession.getInitialState());
  clearSignInProgress();
  await AsyncStorage.clear();
  Passkeys.isSupported.mockReturnValue(true);
  callFunction.mockResolvedValue({ token: 'token' });
  signInWithToken.mockImplementation(async () => emitAuthUser('sam'));
  signOutOfFirebase.mockImplementation(async () => emitAuthUser(null));
});

describe('the gate', () => {
  test('keeps the splash screen up until the session is known', async () => {
    await launchApp('/', undefined);
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    await setAuthUser('sam');
    await screen.findByText('My Maps');
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('opens a public map without an account', async () => {
    await launchApp('/p/abc', null);
    expect(screen.getByText('Public map')).toBeOnTheScreen();
  });

  test('leads from a public map through sign-in to My Maps', async () => {
    await launchApp('/p/abc', null);
    act(() => router.push('/'));
    await screen.findByText('Use a passkey');
    await setAuthUser('sam');
    expect(await screen.findByText('My Maps')).toBeOnTheScreen();
  });

  test('continues to a link that arrives while the welcome screen is open', async () => {
    await launchApp('/', null);
    act(() => router.navigate('/map/abc?topic=idea'));
    await screen.findByText('Use a passkey');
    await setAuthUser('sam');
    await screen.findByText('Editor');
    expect(screen).toHavePathnameWithParams('/map/abc?topic=idea');
  });

  test('tells a signed-out guest which address opens their invitation', async () => {
    await launchApp('/invite/abc', null);
    expect(await screen.findByText(/the address that received the invitation/)).toBeOnTheScreen();
  });

  test('leaves no screen to go back to after sign-out', async () => {
    await launchApp('/', 'sam');
    act(() => router.push('/settings/profile'));
    await pressButtons('Sign out');
    await screen.findByText('Use a passkey');
    expect(router.canGoBack()).toBe(false);
  });

  test('starts the next account on My Maps after sign-out', async () => {
    await launchApp('/settings/profile', 'sam');
    await pressButtons('Sign out');
    await screen.findByText('Use a passkey');
    await setAuthUser('ana');
    expect(await screen.findByText('My Maps')).toBeOnTheScreen();
  });

  test('returns to an invitation after switching accounts', async () => {
    await launchApp('/', 'sam');
    act(() => router.push('/invite/abc'));
    await pressButtons('Switch account');
    await screen.findByText('Use a passkey');
    await setAuthUser('ana');
    await screen.findByText('Switch account');
    expect(screen).toHavePathname('/invite/abc');
  });
});

test('signing out before Firebase Auth has restored the session clears the data', async () => {
  let restoreSession;
  const restoration = new Promise((resolve) => (restoreSession = resolve)).then(() => emitAuthUser('sam'));
  waitForAuthState.mockReturnValueOnce(restoration);
  signOutOfFirebase.mockImplementation(() => restoration.then(() => emitAuthUser(null)));
  await AsyncStorage.setItem('offshoot/session', JSON.stringify({ formatVersion: 1, value: 'sam' }));
  await launchApp('/settings/profile', undefined);
  await pressButtons('Sign out');
  await act(async () => restoreSession());
  await screen.findByText('Use a passkey');
  await waitFor(() => expect(clearAccountFiles).toHaveBeenCalledWith('sam'));
});

describe('the code input', () => {
  test('asks the system for one-time-code autofill', async () => {
    expect(await openCodeScreen()).toHaveProp('autoComplete', 'one-time-code');
  });

  test('submits a pasted code with the normalised address', async () => {
    fireEvent.changeText(await openCodeScreen(), '409 712');
    await screen.findByText('My Maps');
    expect(callFunction).toHaveBeenLastCalledWith(verifySignInCodeEndpoint, {
      email: 'sam@example.com',
      code: '409712',
    });
  });

  test('is emptied after a wrong code', async () => {
    const input = await openCodeScreen();
    callFunction.mockRejectedValue(new CallError('permission-denied', 'wrong-code', 'Simulated refusal'));
    fireEvent.changeText(input, '409712');
    await screen.findByText("Couldn't sign in");
    expect(input).toHaveDisplayValue('');
  });
});

test('cancelling the passkey prompt shows no error', async () => {
  Passkeys.get.mockRejectedValue(new Error('UserCancelled'));
  await launchApp('/', null);
  await pressButtons('Use a passkey');
  await waitFor(() => expect(Passkeys.get).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Use a passkey', busy: false });
  expect(screen.queryByText("Couldn't sign in")).toBeNull();
});
