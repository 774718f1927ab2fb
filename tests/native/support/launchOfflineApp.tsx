import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, renderRouter } from 'expo-router/testing-library';

import { FIREBASE_OPTIONS } from '@/dev/addresses';
import { useSession } from '@/src/lib/account/session';
import { clearSignInProgress } from '@/src/lib/account/signInProgress';
import { startNetworkMonitor } from '@/src/lib/device/network';
import { subscribeToAuthUser } from '@/src/lib/firebase/auth';
import { callEndpoint } from '@/src/lib/firebase/callEndpoint';
import { initializeFirebase } from '@/src/lib/firebase/client';
import { createMapListSource } from '@/src/lib/firebase/mapList';
import { createProfileSource } from '@/src/lib/firebase/profile';
import { CallError } from '@/src/lib/model/api/callError';
import { useDialogStore } from '@/src/lib/overlays/dialogs';
import { ServicesContext } from '@/src/lib/services/services';

// Only the calls that would reach a server are mocked.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: () => () => undefined,
  ...Object.fromEntries(
    ['runTransaction', 'setDoc', 'getDocFromServer', 'getDocsFromServer', 'disableNetwork'].map((name) => [
      name,
      () => new Promise(() => undefined),
    ]),
  ),
}));
jest.mock('@/src/lib/firebase/auth', () => ({ subscribeToAuthUser: jest.fn() }));
jest.mock('@/src/lib/firebase/callEndpoint', () => ({ callEndpoint: jest.fn() }));
jest.mock('@/src/lib/firebase/profile', () => ({ createProfileSource: jest.fn() }));
jest.mock('@/src/lib/firebase/mapList', () => ({ createMapListSource: jest.fn() }));
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({}));

const PROFILE = {
  userId: 'sam',
  email: 'sam@example.com',
  displayName: 'Sam Reyes',
  plan: 'basic',
  trialEndsAt: null,
  periodEnd: null,
  deleteAt: null,
  createdAt: Date.now(),
};
/** As in the production entry, there is no Billing and no FileStore. */
const SERVICES = { config: { firebase: FIREBASE_OPTIONS, webUrl: 'https://offshoot.example' } };

function createConstantSource(data) {
  return ({ onData }) => {
    onData(data);
    return () => undefined;
  };
}

// expo-router's testing library installs Reanimated's mock, which lacks functions that the canvas and sheets use.
jest.dontMock('react-native-reanimated');

configure({ asyncUtilTimeout: 30_000 });

beforeAll(() => {
  initializeFirebase(FIREBASE_OPTIONS);
  NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected: false }));
  startNetworkMonitor();
  callEndpoint.mockRejectedValue(new CallError('unavailable', undefined, 'The device is offline'));
  createProfileSource.mockReturnValue(createConstantSource(PROFILE));
  createMapListSource.mockReturnValue(createConstantSource([]));
});

beforeEach(async () => {
  useSession.setState(useSession.getInitialState());
  useDialogStore.setState({ queue: [] });
  clearSignInProgress();
  await AsyncStorage.clear();
});

/** Renders the real routes of app/ with the real sync engine, on a device that is offline. */
export async function launchOfflineApp(initialUrl: string, { isSignedIn = true } = {}) {
  const wrapper = ({ children }) => <ServicesContext value={SERVICES}>{children}</ServicesContext>;
  renderRouter('./app', { initialUrl, wrapper });
  await act(async () => undefined);
  await act(async () => subscribeToAuthUser.mock.lastCall[0](isSignedIn ? PROFILE.userId : null));
}
