import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { createFakeReceiptChecker } from '@/dev/billing/fakeReceiptChecker';
import { createFakePurchase, getFakePurchaseCollection } from '@/dev/billing/fakeStore';
import { seedAccount } from '@/dev/seed/seedAccount';

import { expectRefusal } from './support/expectRefusal';
import { createTestServer } from './support/testServer';

const server = createTestServer();
const { db, clock, context, sentMail, callFunction, runScheduledJob } = server;

let account;
beforeEach(async () => {
  context.receiptChecker = createFakeReceiptChecker(db, clock);
  account = await seedAccount(server);
});

const readUser = async () => (await db.doc(`users/${account.userId}`).get()).data();
const readSubscription = async () => (await db.doc(`subscriptions/${account.userId}`).get()).data();
const advanceDays = (dayCount) => clock.advance(dayCount * millisecondsInDay);
const recordReceipt = (receipt, caller = account) => callFunction('recordPurchase', caller, { receipt });

function createReceipt({ offerId = 'pro-monthly', autoRenews = true } = {}) {
  return createFakePurchase(context, { offerId, autoRenews, accountId: account.userId });
}

async function purchaseOffer(options = {}) {
  const receipt = await createReceipt(options);
  await recordReceipt(receipt);
  return receipt;
}

describe('trial', () => {
  test('ends 14 days after sign-up, whenever it is started', async () => {
    advanceDays(5);
    await callFunction('startTrial', account);
    const { plan, trialEndsAt, createdAt } = await readUser();
    expect(plan).toBe('trial');
    expect(trialEndsAt.toMillis() - createdAt.toMillis()).toBe(14 * millisecondsInDay);
  });

  test('a second trial is refused', async () => {
    await callFunction('startTrial', account);
    await expectRefusal(callFunction('startTrial', account), 'trial-used');
  });

  test('is refused 14 days after sign-up', async () => {
    advanceDays(14);
    await expectRefusal(callFunction('startTrial', account), 'trial-window-closed');
  });

  test('does not replace a paid plan', async () => {
    await purchaseOffer();
    await callFunction('startTrial', account);
    expect((await readUser()).plan).toBe('pro');
  });

  test.each([
    [13, 'trial'],
    [14, 'basic'],
  ])('after %i days the scheduled job stores plan=%s', async (dayCount, expectedPlan) => {
    await callFunction('startTrial', account);
    advanceDays(dayCount);
    await runScheduledJob('expireTrials');
    expect((await readUser()).plan).toBe(expectedPlan);
  });
});

describe('recordPurchase', () => {
  test('records the subscription and mirrors it on the user', async () => {
    await purchaseOffer({ offerId: 'personal-yearly' });
    const subscription = await readSubscription();
    expect(subscription).toMatchObject({ userId: account.userId, plan: 'personal', status: 'active' });
    expect(await readUser()).toMatchObject({ plan: 'personal', periodEnd: subscription.periodEnd });
  });

  test('recording a receipt twice changes nothing', async () => {
    const receipt = await purchaseOffer();
    const expectedDocuments = [await readUser(), await readSubscription()];
    advanceDays(3);
    await recordReceipt(receipt);
    expect([await readUser(), await readSubscription()]).toEqual(expectedDocuments);
  });

  test('a switch of plans replaces a longer subscription that the store ended', async () => {
    await purchaseOffer({ offerId: 'personal-yearly' });
    await purchaseOffer({ offerId: 'pro-monthly' });
    expect((await readUser()).plan).toBe('pro');
  });

  test('of two running subscriptions, the longer one is kept', async () => {
    const yearlyReceipt = await purchaseOffer({ offerId: 'personal-yearly' });
    const monthlyReceipt = await createReceipt({ offerId: 'pro-monthly' });
    await getFakePurchaseCollection(db).doc(yearlyReceipt).update({ endsAt: null });
    await recordReceipt(monthlyReceipt);
    expect((await readUser()).plan).toBe('personal');
  });

  test('a forged receipt is refused', async () => {
    await expectRefusal(recordReceipt('forgedReceipt'), 'receipt-invalid');
  });

  test("another account's receipt is refused", async () => {
    await expectRefusal(
      recordReceipt(await createReceipt(), await seedAccount(server)),
      'receipt-other-account',
    );
  });

  test('a receipt reused by a second account is refused', async () => {
    await expectRefusal(
      recordReceipt(await purchaseOffer(), await seedAccount(server)),
      'receipt-other-account',
    );
  });

  test('a receipt reused after its period is refused', async () => {
    const receipt = await purchaseOffer({ autoRenews: false });
    advanceDays(32);
    await expectRefusal(recordReceipt(receipt), 'receipt-expired');
  });

  test('is refused when the server has no receipt checker', async () => {
    context.receiptChecker = undefined;
    await expectRefusal(purchaseOffer(), 'billing-unavailable');
  });
});

describe('recheckSubscriptions', () => {
  test('extends a renewed subscription', async () => {
    await purchaseOffer();
    advanceDays(32);
    await runScheduledJob('recheckSubscriptions');
    const { plan, periodEnd } = await readUser();
    expect(plan).toBe('pro');
    expect(periodEnd.toMillis()).toBeGreaterThan(clock.now());
  });

  test.each([
    [27, 'cancelled', 'pro'],
    [32, 'expired', 'basic'],
  ])(
    '%i days into a cancelled month, status=%s and plan=%s',
    async (dayCount, expectedStatus, expectedPlan) => {
      const receipt = await purchaseOffer();
      const endsAt = (await readSubscription()).periodEnd.toMillis();
      await getFakePurchaseCollection(db).doc(receipt).update({ endsAt });
      advanceDays(dayCount);
      await runScheduledJob('recheckSubscriptions');
      expect((await readSubscription()).status).toBe(expectedStatus);
      expect((await readUser()).plan).toBe(expectedPlan);
    },
  );

  test('ends a purchase that the store no longer recognises', async () => {
    await getFakePurchaseCollection(db)
      .doc(await purchaseOffer())
      .delete();
    advanceDays(1);
    await runScheduledJob('recheckSubscriptions');
    expect((await readUser()).plan).toBe('basic');
  });

  test('keeps the plan when the store cannot be reached', async () => {
    await purchaseOffer();
    context.receiptChecker = { verify: () => Promise.reject(new Error('Store unavailable')) };
    advanceDays(1);
    await expect(runScheduledJob('recheckSubscriptions')).rejects.toThrow();
    expect((await readUser()).plan).toBe('pro');
  });
});

describe('contactSupport', () => {
  const sendMessage = (message = 'Please help') => callFunction('contactSupport', account, { message });

  test('mails the configured address, with replies going to the user', async () => {
    await sendMessage();
    expect(sentMail).toMatchObject([
      {
        to: context.settings.supportEmail,
        replyTo: account.email,
        text: expect.stringContaining('Please help'),
      },
    ]);
  });

  test.each([
    ['basic', 'periodEnd', -1, 'normal'],
    ['trial', 'trialEndsAt', 1, 'normal'],
    ['personal', 'periodEnd', 1, 'high'],
    ['pro', 'periodEnd', 1, 'high'],
    ['pro', 'periodEnd', -1, 'normal'],
  ] as const)(
    'plan=%s with %s in %i days has priority=%s',
    async (plan, endField, dayCount, expectedPriority) => {
      account = await seedAccount(server, {
        plan,
        [endField]: Timestamp.fromMillis(Date.now() + dayCount * millisecondsInDay),
      });
      await sendMessage();
      expect(sentMail[0].priority).toBe(expectedPriority);
      expect(sentMail[0].subject.startsWith('[Priority]')).toBe(expectedPriority === 'high');
    },
  );

  test('escapes markup in the message', async () => {
    await sendMessage('<b>Help</b>');
    expect(sentMail[0].html).toContain('&lt;b&gt;Help');
  });

  test('refuses the sixth message in an hour', async () => {
    for (let index = 0; index < 5; index += 1) await sendMessage();
    await expectRefusal(sendMessage(), 'rate-limited');
  });
});

test.each(['getServerTime', 'startTrial', 'recordPurchase', 'contactSupport'])(
  '%s refuses a signed-out caller',
  async (name) => {
    await expect(callFunction(name, null)).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

test.each([
  ['startTrial', 'pro'],
  ['recordPurchase', { receipt: 7 }],
  ['contactSupport', { message: ' \n' }],
  ['contactSupport', { message: 'x'.repeat(5_001) }],
])('%s refuses malformed input %#', async (name, data) => {
  await expect(callFunction(name, account, data)).rejects.toMatchObject({ code: 'invalid-argument' });
});
