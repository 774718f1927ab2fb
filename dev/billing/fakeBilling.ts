import { callFunction } from '@/src/lib/firebase/callFunction';
import { showMenu, useDialogStore } from '@/src/lib/overlays/dialogs';
import type { Billing } from '@/src/lib/services/billing';

import { createFakePurchaseEndpoint, FAKE_OFFERS, listFakeReceiptsEndpoint } from './fakeStoreApi';

type PaymentOutcome = 'renewing' | 'single-period' | 'declined' | 'cancelled';

/** Stands in for the store's payment sheet. */
function promptPaymentOutcome(): Promise<PaymentOutcome> {
  return new Promise((resolve) => {
    showMenu({
      title: 'Test store: nothing is charged',
      items: [
        { label: 'Pay and renew', icon: 'card-outline', onPress: () => resolve('renewing') },
        {
          label: 'Pay for one period only',
          icon: 'calendar-outline',
          onPress: () => resolve('single-period'),
        },
        { label: 'Decline the payment', icon: 'close-circle-outline', onPress: () => resolve('declined') },
      ],
    });
    const unsubscribe = useDialogStore.subscribe(({ queue }) => {
      if (queue.length > 0) return;
      unsubscribe();
      // A menu closes before it calls onPress, so the cancellation is deferred until after that call.
      setTimeout(() => resolve('cancelled'));
    });
  });
}

export function createFakeBilling(): Billing {
  return {
    getOffers: async () => FAKE_OFFERS,
    async purchase(offerId, accountId) {
      const outcome = await promptPaymentOutcome();
      if (outcome === 'cancelled') return { status: 'cancelled' };
      if (outcome === 'declined') throw new Error(`The fake store declined offerId=${offerId}`);
      const autoRenews = outcome === 'renewing';
      const { receipt } = await callFunction(createFakePurchaseEndpoint, { offerId, accountId, autoRenews });
      return { status: 'purchased', receipt };
    },
    restore: async (accountId) => (await callFunction(listFakeReceiptsEndpoint, { accountId })).receipts,
  };
}
