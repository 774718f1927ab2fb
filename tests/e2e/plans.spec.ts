import { addDays } from 'date-fns/addDays';
import { Timestamp } from 'firebase-admin/firestore';

import { createFakePurchase } from '@/dev/billing/fakeStore';
import { seedAccount } from '@/dev/seed/seedAccount';
import { createDevSettings } from '@/dev/serverSettings';

import { callBackend } from './support/backend';
import { expect, test } from './support/fixtures';
import { waitForMessage } from './support/inbox';
import { listOwnedTitles, seedTitledMaps, tapDialogButton } from './support/mapList';

const getPlanCard = (page) => page.getByTestId('current-plan');

test('Acceptance 1: the fourth New map on Basic opens Plans and creates nothing', async ({
  admin,
  openApp,
}) => {
  const account = await seedAccount(admin);
  const page = await openApp(account);
  await expect(page.getByText('No maps yet')).toBeVisible();
  for (const mapCount of [1, 2, 3]) {
    await page.getByRole('button', { name: 'New map' }).tap();
    await expect(page.getByTestId('map-canvas')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(page.getByTestId('map-row').filter({ hasText: 'Edited' })).toHaveCount(mapCount);
  }

  await page.getByRole('button', { name: 'New map' }).tap();
  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  await expect(page.getByText('Basic holds 3 maps')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('3 of 3 maps on Basic')).toBeVisible();
  expect(await listOwnedTitles(admin.db, account)).toHaveLength(3);
});

test('after a purchase at the limit, the requested map is created and opened', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  await seedTitledMaps(admin.db, account, ['A', 'B', 'C']);
  const page = await openApp(account);
  await expect(page.getByText('3 of 3 maps on Basic')).toBeVisible();

  await page.getByRole('button', { name: 'New map' }).tap();
  await page.getByRole('button', { name: 'Upgrade to Pro' }).tap();
  await tapDialogButton(page, 'Pay and renew');
  await expect(page.getByTestId('map-canvas')).toBeVisible();
  await expect(page).toHaveURL(/\/map\//);
  await expect.poll(() => listOwnedTitles(admin.db, account)).toEqual(['A', 'B', 'C', 'Untitled map']);
});

test('a cancelled purchase leaves the plan on Basic without an error', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin), '/plans');
  await page.getByRole('button', { name: 'Upgrade to Pro' }).tap();
  await tapDialogButton(page, 'Cancel');

  await expect(page.getByRole('button', { name: 'Upgrade to Pro' })).toBeEnabled();
  expect(await page.getByText("The payment didn't go through").count()).toBe(0);
  await expect(getPlanCard(page)).toContainText('Basic');
});

test('a declined payment is reported and leaves the plan on Basic', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin), '/plans');
  await page.getByRole('button', { name: 'Upgrade to Personal' }).tap();
  await tapDialogButton(page, 'Decline the payment');

  await expect(page.getByText("The payment didn't go through")).toBeVisible();
  await expect(getPlanCard(page)).toContainText('Basic');
});

test('Restore purchases activates a purchase that was never recorded', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  await createFakePurchase(
    { db: admin.db, clock: Date },
    { offerId: 'pro-yearly', accountId: account.userId, autoRenews: true },
  );
  const page = await openApp(account, '/plans');

  await page.getByRole('button', { name: 'Restore purchases' }).tap();
  await expect(getPlanCard(page)).toContainText(/^Pro.*Renews on/);
});

for (const skewDays of [-40, 40]) {
  test(`a trial ends on server time in a running app whose clock is off by ${skewDays} days`, async ({
    admin,
    openApp,
  }) => {
    const account = await seedAccount(admin);
    await callBackend(admin, account, 'startTrial', {});
    const page = await openApp(account, '/plans');
    await page.clock.setSystemTime(addDays(Date.now(), skewDays));
    await page.reload();
    await expect(getPlanCard(page)).toContainText('14 days left');

    await admin.db
      .doc(`users/${account.userId}`)
      .update({ trialEndsAt: Timestamp.fromMillis(Date.now() + 3_000) });
    await expect(getPlanCard(page)).toContainText('Basic');
  });
}

test('Contact support mails the message to the support address', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  const page = await openApp(account, '/support');
  await page.getByRole('textbox', { name: 'Message' }).fill('How do I move a branch?');
  await page.getByRole('button', { name: 'Send' }).tap();

  await expect(page.getByText('Message sent')).toBeVisible();
  const mail = await waitForMessage(createDevSettings().supportEmail, new RegExp(account.email));
  expect(mail.text).toContain('How do I move a branch?');
});
