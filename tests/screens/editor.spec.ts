import { seedAccount } from '@/dev/seed/seedAccount';
import { addCalendarDays, toCalendarDate } from '@/src/lib/model/dueDates';

import { tapTopic } from '../e2e/support/canvas';
import { getEntryField, openEditor, openSeededMap, tapButtons } from '../e2e/support/editor';
import { expect, test } from '../e2e/support/fixtures';
import { setAirplaneMode } from '../e2e/support/network';
import { captureScreen } from './support/captureScreen';
import { LAUNCH_OUTLINE } from './support/launchOutline';

function openLaunchMap(fixtures) {
  return openSeededMap(fixtures, LAUNCH_OUTLINE, {
    fieldsByText: {
      Research: { side: 'right' },
      Product: { side: 'right' },
      Marketing: { side: 'right' },
      'User interviews': { note: '<p>Five of eight people plan on the way to work.</p>' },
      Competitors: { collapsed: true },
      'Onboarding flow': {
        task: { dueDate: addCalendarDays(toCalendarDate(new Date()), 3) },
        links: ['https://example.com'],
      },
      'Beta build': { task: { done: true } },
    },
    connections: [{ fromIndex: 9, toIndex: 11, label: 'feeds' }],
  });
}

test('editor with a teammate', async ({ admin, openApp }) => {
  const { page, mapId, teammate } = await openLaunchMap({ admin, openApp });
  const teammatePage = await openEditor(openApp, teammate, mapId);
  await tapTopic(teammatePage, 'Marketing');
  await tapTopic(page, 'Product');
  await expect(page.getByTestId(`peer-ring-${teammate.userId}`)).toBeVisible();
  await captureScreen(page, 'editor');
  await tapButtons(page, 'Outline view');
  await captureScreen(page, 'editor-outline');
  await tapButtons(page, 'Topic menu');
  await captureScreen(page, 'editor-topic-menu');
  await tapButtons(page, 'Move', 'Move to…');
  await captureScreen(page, 'editor-move-to');
  await tapButtons(teammatePage, 'Map menu', 'Theme');
  await captureScreen(teammatePage, 'editor-theme-not-owner');
});

test('editor typing, search and focus', async ({ admin, openApp }) => {
  const { page } = await openLaunchMap({ admin, openApp });
  await tapTopic(page, 'Research');
  await tapButtons(page, 'Delete');
  await captureScreen(page, 'editor-delete-confirmation');
  await tapButtons(page, 'Cancel', 'Connect');
  await captureScreen(page, 'editor-connect');
  await tapButtons(page, 'Cancel', 'Topic menu', 'Focus on branch');
  await captureScreen(page, 'editor-focus');
  await tapButtons(page, 'Show the whole map', 'Search this map');
  await page.getByRole('textbox', { name: 'Find in this map' }).fill('direct');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await captureScreen(page, 'editor-search');
  await setAirplaneMode(page, true);
  await tapButtons(page, 'Done', 'Sibling');
  await getEntryField(page).fill('Paper and pen');
  await captureScreen(page, 'editor-typing-offline');
  await page.keyboard.insertText('- One\n- Two\n  - Three');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'editor-paste-offer');
});

test('editor style and theme', async ({ admin, openApp }) => {
  const { page } = await openLaunchMap({ admin, openApp });
  await tapTopic(page, 'Marketing');
  await tapButtons(page, 'Style');
  await page.getByRole('radio', { name: 'Fill: Pink' }).tap();
  await captureScreen(page, 'editor-style');
  await page.getByRole('tab', { name: 'Icon' }).tap();
  await page.getByRole('radio', { name: 'rocket' }).tap();
  await captureScreen(page, 'editor-style-icons');
  await tapButtons(page, 'Close', 'Map menu');
  await captureScreen(page, 'editor-map-menu');
  await tapButtons(page, 'Theme');
  await page.getByRole('radio', { name: 'Daylight' }).tap();
  await captureScreen(page, 'editor-theme');
  await tapButtons(page, 'Close', 'Fit');
  await captureScreen(page, 'editor-light-theme');
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await tapButtons(page, 'Fit');
  await captureScreen(page, 'editor-rotated');
});

test('missing map and page', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin), '/map/unknown');
  await expect(page.getByText('Map not available')).toBeVisible();
  await captureScreen(page, 'editor-not-available');
  await setAirplaneMode(page, true);
  await page.goto('/map/uncached');
  await expect(page.getByText("This map isn't on your phone yet")).toBeVisible();
  await captureScreen(page, 'editor-offline-without-copy');
  await page.goto('/no/such/page');
  await expect(page.getByText("This page doesn't exist")).toBeVisible();
  await captureScreen(page, 'not-found');
});
