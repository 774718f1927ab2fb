import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { renderRouter } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { MyMapsScreen } from '@/src/components/maps/MyMapsScreen';
import { DialogHost } from '@/src/components/overlays/DialogHost';
import { ToastHost } from '@/src/components/overlays/ToastHost';
import { PlansScreen } from '@/src/components/plans/PlansScreen';
import { UserIdContext } from '@/src/lib/account/session';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { SyncContext } from '@/src/lib/mapSync/syncContext';
import { CallError } from '@/src/lib/model/api/callError';
import { mapInfoSchema } from '@/src/lib/model/mapInfoSchema';
import { dismissToast } from '@/src/lib/overlays/toasts';
import { useLiveQuery } from '@/src/lib/queries/useLiveQuery';
import { ServicesContext } from '@/src/lib/services/services';

import { pressButtons } from './support/pressButtons';

// Metro resolves the library's source, whose gesture callbacks Babel turns into worklets. Jest does not.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('@/src/lib/firebase/callFunction');
jest.mock('@/src/lib/queries/useLiveQuery');
jest.mock('@/src/lib/files/useAttachmentCopier', () => ({ useAttachmentCopier: jest.fn() }));

const PRO_OFFER = { id: 'pro', plan: 'pro', price: '9,99 €', period: 'month' };
const OWNED_MAP = mapInfoSchema.parse({
  id: 'budget',
  title: 'Budget',
  ownerId: 'sam',
  roles: { sam: 'owner' },
});

function renderScreen(element, { billing = undefined, accountAgeDays = 0, pendingPatches = new Map() } = {}) {
  const functions = {
    getServerTime: () => ({ serverTime: Date.now() }),
    recordPurchase: jest.fn(),
    deleteMap: jest.fn(),
  };
  (callFunction as jest.Mock).mockImplementation(async ({ name }, input) => functions[name](input));

  const createdAt = Date.now() - accountAgeDays * millisecondsInDay;
  const liveData = {
    profile: { plan: 'basic', trialEndsAt: null, periodEnd: null, createdAt },
    maps: [OWNED_MAP],
  };
  (useLiveQuery as jest.Mock).mockImplementation(({ queryKey }) => ({
    data: liveData[queryKey[0]],
    status: 'live',
  }));

  const summary = { pendingMaps: [], pendingMapFields: {}, recoveredCount: 0 };
  const engine = {
    subscribe: () => () => undefined,
    getSummary: () => summary,
    getPendingPatches: () => pendingPatches,
  };
  const queryClient = new QueryClient();
  renderRouter({
    index: () => (
      <GestureHandlerRootView>
        <ServicesContext value={{ config: {}, billing } as never}>
          <UserIdContext value="sam">
            <QueryClientProvider client={queryClient}>
              <SyncContext value={engine as never}>{element}</SyncContext>
            </QueryClientProvider>
          </UserIdContext>
        </ServicesContext>
        <DialogHost />
        <ToastHost />
      </GestureHandlerRootView>
    ),
  });
  return functions;
}

beforeEach(dismissToast);

describe('My Maps', () => {
  test('deletes a map from its menu after a confirmation', async () => {
    const { deleteMap } = renderScreen(<MyMapsScreen />);
    await pressButtons('Actions for Budget', 'Delete', 'Delete');
    expect(await screen.findByText('Moved to the Trash.')).toBeOnTheScreen();
    expect(deleteMap).toHaveBeenCalledWith({ mapId: 'budget' });
  });

  test('does not delete a map that has unsent edits', async () => {
    const { deleteMap } = renderScreen(<MyMapsScreen />, { pendingPatches: new Map([['budget', [{}]]]) });
    await pressButtons('Actions for Budget', 'Delete', 'Delete');
    expect(await screen.findByText(/changes waiting to sync/)).toBeOnTheScreen();
    expect(deleteMap).not.toHaveBeenCalled();
  });
});

describe('Plans', () => {
  test('says that purchases are unavailable in a build without Billing', async () => {
    renderScreen(<PlansScreen />);
    expect(await screen.findByText("Purchases aren't available in this version")).toBeOnTheScreen();
  });

  test('offers the trial days really left', async () => {
    renderScreen(<PlansScreen />, { accountAgeDays: 5 });
    expect(await screen.findByText('Try Personal free for 9 days')).toBeOnTheScreen();
  });

  test('offers no trial when no days are left', async () => {
    renderScreen(<PlansScreen />, { accountAgeDays: 15 });
    await screen.findByText('1 of 3 maps');
    expect(screen.queryByText(/Try Personal/)).toBeNull();
  });

  test('loads the offers again after a failure', async () => {
    const getOffers = jest
      .fn()
      .mockRejectedValueOnce(new Error('Store unavailable'))
      .mockResolvedValue([PRO_OFFER]);
    renderScreen(<PlansScreen />, { billing: { getOffers } });
    await pressButtons('Retry');
    expect(await screen.findByText('9,99 € a month')).toBeOnTheScreen();
  });

  test('retries recording a paid receipt without a second payment', async () => {
    const purchase = jest.fn().mockResolvedValue({ status: 'purchased', receipt: 'receipt' });
    const { recordPurchase } = renderScreen(<PlansScreen />, {
      billing: { getOffers: async () => [PRO_OFFER], purchase },
    });
    recordPurchase.mockRejectedValueOnce(new CallError('unavailable', undefined, 'Network error'));
    await pressButtons('Upgrade to Pro', 'Retry');

    expect(await screen.findByText("You're on Pro. Thank you!")).toBeOnTheScreen();
    expect(purchase).toHaveBeenCalledTimes(1);
    expect(recordPurchase).toHaveBeenCalledTimes(2);
  });
});
