import { seedAccount } from '@/dev/seed/seedAccount';

import { expect, test } from '../e2e/support/fixtures';
import { seedTitledMaps, tapDialogButton } from '../e2e/support/mapList';
import { setAirplaneMode } from '../e2e/support/network';
import { captureScreen } from './support/captureScreen';

test('the trial offer after sign-up', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin, { displayName: '' }));
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('button', { name: 'Skip' }).tap();
  await expect(page.getByRole('button', { name: 'Try Personal free for 14 days' })).toBeVisible();
  await captureScreen(page, 'first-run-trial');
});

test('Plans at the map limit', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  await seedTitledMaps(admin.db, account, ['Garden', 'Reading list', 'Budget']);
  const page = await openApp(account);
  await expect(page.getByText('3 of 3 maps on Basic')).toBeVisible();
  await page.getByRole('button', { name: 'New map' }).tap();
  await expect(page.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();
  await captureScreen(page, 'plans-map-limit');

  await page.getByText('full web product').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-offers');
});

test('Plans on the trial, then on Pro with priority support', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin), '/plans');
  await page.getByRole('button', { name: 'Try Personal free' }).tap();
  await expect(page.getByText('14 days left')).toBeVisible();
  await captureScreen(page, 'plans-trial');

  await page.getByRole('button', { name: 'Upgrade to Pro' }).tap();
  await tapDialogButton(page, 'Pay for one period only');
  await page.getByText('Yours until').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-pro-cancelled');

  await page.getByRole('button', { name: 'Contact support' }).tap();
  await page.getByRole('textbox', { name: 'Message' }).fill('Can I move my maps to a new address?');
  await captureScreen(page, 'support');
  await page.getByRole('button', { name: 'Back' }).tap();
  await captureScreen(page, 'support-discard');
  await tapDialogButton(page, 'Keep writing');

  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Send' }).tap();
  await expect(page.getByText("Couldn't send your message")).toBeVisible();
  await captureScreen(page, 'support-failed');

  await setAirplaneMode(page, false);
  await page.getByRole('button', { name: 'Send' }).tap();
  await expect(page.getByText('Message sent')).toBeVisible();
  await captureScreen(page, 'support-sent');
});
