import { MAP_THEMES } from '@/constants/mapThemes';
import { addCalendarDays, toCalendarDate } from '@/src/lib/model/dueDates';

import { getTopic, holdTopicOver, tapTopic } from '../e2e/support/canvas';
import { openSeededMap } from '../e2e/support/editor';
import { expect, test } from '../e2e/support/fixtures';
import { dispatchTouch, getSettledCenter, moveFingers, pinchFingers } from '../e2e/support/touch';
import { captureScreen } from './support/captureScreen';
import { LAUNCH_OUTLINE } from './support/launchOutline';

function openLaunchMap(fixtures) {
  const today = toCalendarDate(new Date());
  const emptyTopicLine = '    ';
  const lines = [...LAUNCH_OUTLINE, emptyTopicLine];
  const fieldsByText = {
    Research: { side: 'right' },
    Product: { side: 'right' },
    Marketing: { side: 'right' },
    'User interviews': {
      note: '<p>Five of eight plan on the way to work.</p>',
      links: ['https://example.com/a', 'https://example.com/b'],
    },
    'Pricing survey': { shape: 'line' },
    Competitors: { collapsed: true },
    'Onboarding flow': { task: { dueDate: addCalendarDays(today, -1) } },
    'Beta build': { task: { done: true } },
    'Press kit': { icon: 'megaphone-outline', shape: 'rectangle', fillColor: '#FFE066' },
  };
  return openSeededMap(fixtures, lines, {
    fieldsByText,
    connections: [{ fromIndex: 9, toIndex: 11, label: 'feeds' }],
  });
}

test('canvas in every theme', async ({ admin, openApp }) => {
  const { page, mapId } = await openLaunchMap({ admin, openApp });
  await tapTopic(page, 'Product');
  for (const theme of MAP_THEMES) {
    await admin.db.doc(`maps/${mapId}`).update({ themeId: theme.id });
    await expect(page.locator(`path[stroke="${theme.gridDotColor}"]`)).toBeAttached();
    await captureScreen(page, `canvas-theme-${theme.id}`);
  }
});

test('canvas during a drag and at the zoom limits', async ({ admin, openApp }) => {
  const { page } = await openLaunchMap({ admin, openApp });
  const target = await getSettledCenter(getTopic(page, 'Research'));
  await holdTopicOver(page, 'Press kit', target);
  await captureScreen(page, 'canvas-drag-reparent');
  await moveFingers(page, [target], [{ x: target.x, y: target.y + 24 }]);
  await captureScreen(page, 'canvas-drag-reorder');
  await dispatchTouch(page, 'touchEnd', []);

  const center = await getSettledCenter(getTopic(page, 'Product'));
  await pinchFingers(page, center, 20, 280);
  await captureScreen(page, 'canvas-zoomed-in');
  await pinchFingers(page, center, 280, 10);
  await captureScreen(page, 'canvas-zoomed-out');
});
