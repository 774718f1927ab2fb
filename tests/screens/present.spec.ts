import { openSeededMap, tapButtons } from '../e2e/support/editor';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

const LINES = [
  'Spring launch',
  '  Research',
  '    User interviews',
  '    Pricing survey',
  '    Competitors',
  '  Product',
  '    Onboarding flow',
  '    Beta build',
  '  Marketing',
  '    Landing page',
  '    Press kit',
];

test('slides and presentation', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, LINES);
  await tapButtons(page, 'Map menu', 'Slides');

  await page.getByRole('tab', { name: 'Order' }).tap();
  await captureScreen(page, 'slides-empty');

  await page.getByRole('tab', { name: 'Pick' }).tap();
  for (const name of ['Spring launch', 'Research', 'Pricing survey', 'User interviews']) {
    await page.getByRole('checkbox', { name }).tap();
  }
  await captureScreen(page, 'slides-pick');

  await page.getByRole('tab', { name: 'Order' }).tap();
  await captureScreen(page, 'slides-order');

  await tapButtons(page, 'Present 4 slides');
  await expect(page.getByText('1 of 4')).toBeVisible();
  await captureScreen(page, 'present-first');

  await tapButtons(page, 'Next slide');
  await captureScreen(page, 'present-branch');

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await captureScreen(page, 'present-rotated');
});
