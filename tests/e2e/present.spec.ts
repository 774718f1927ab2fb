import { FieldValue } from 'firebase-admin/firestore';

import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

import { getTopic } from './support/canvas';
import { openEditor, openSeededMap, tapButtons } from './support/editor';
import { expect, test } from './support/fixtures';
import { getSettledCenter, swipeFinger } from './support/touch';

const LINES = ['Launch', '  Research', '    Interviews', '  Product', '    Beta', '  Press'];
const PICKED_SLIDES = {
  Press: { slideOrder: 1 },
  Launch: { slideOrder: 2 },
  Research: { slideOrder: 3 },
  Beta: { slideOrder: 4 },
  Product: { collapsed: true },
};
const TOLERANCE_PX = 3;

async function expectTopicAt(page, text, point) {
  await expect
    .poll(async () => {
      const { x, y } = await getSettledCenter(getTopic(page, text));
      return Math.hypot(x - point.x, y - point.y);
    })
    .toBeLessThan(TOLERANCE_PX);
}

async function expectSlide(page, counter, text) {
  const { width, height } = page.viewportSize();
  await expect(page.getByText(counter, { exact: true })).toBeVisible();
  await expectTopicAt(page, text, { x: width / 2, y: height / 2 });
}

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('Acceptance 12: three swipes centre the fourth of four ordered slides', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, LINES, { fieldsByText: PICKED_SLIDES });
  await tapButtons(page, 'Map menu', 'Present');
  await expectSlide(page, '1 of 4', 'Press');
  for (const counter of ['1 of 4', '2 of 4', '3 of 4']) {
    await expect(page.getByText(counter)).toBeVisible();
    await swipeFinger(page, { x: 320, y: 560 }, { x: 80, y: 560 });
  }
  await expectSlide(page, '4 of 4', 'Beta');
});

test('taps, arrow keys and swipes go both ways', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, LINES);
  await tapButtons(page, 'Map menu', 'Present');
  await expectSlide(page, '1 of 6', 'Launch');
  await page.touchscreen.tap(320, 600);
  await expectSlide(page, '2 of 6', 'Research');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await expectSlide(page, '4 of 6', 'Product');
  await page.keyboard.press('ArrowLeft');
  await expectSlide(page, '3 of 6', 'Interviews');
  await page.touchscreen.tap(40, 600);
  await expectSlide(page, '2 of 6', 'Research');
  await swipeFinger(page, { x: 100, y: 560 }, { x: 320, y: 560 });
  await expectSlide(page, '1 of 6', 'Launch');
});

test('the slide stays centred after a rotation', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, LINES, { fieldsByText: PICKED_SLIDES });
  await tapButtons(page, 'Map menu', 'Present');
  await expectSlide(page, '1 of 4', 'Press');
  await page.setViewportSize({ width: 844, height: 390 });
  await expectSlide(page, '1 of 4', 'Press');
});

test('exit returns to the camera that the editor had', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, LINES, { fieldsByText: PICKED_SLIDES });
  await swipeFinger(page, { x: 200, y: 620 }, { x: 240, y: 500 }, { holdMs: 300 });
  const editorCenter = await getSettledCenter(getTopic(page, 'Launch'));
  await tapButtons(page, 'Map menu', 'Present');
  await expectSlide(page, '1 of 4', 'Press');
  await tapButtons(page, 'Exit presentation');
  await expectTopicAt(page, 'Launch', editorCenter);
});

test("a teammate's deletion of the current slide moves on to the next", async ({ admin, openApp }) => {
  const { page, mapId, topicIdsByText } = await openSeededMap({ admin, openApp }, LINES, {
    fieldsByText: PICKED_SLIDES,
  });
  await tapButtons(page, 'Map menu', 'Present');
  await expectSlide(page, '1 of 4', 'Press');
  await admin.db
    .doc(`maps/${mapId}/topics/${topicIdsByText.Press}`)
    .update({ deleted: true, updatedAt: FieldValue.serverTimestamp() });
  await expectSlide(page, '1 of 3', 'Launch');
});

test('a viewer can present', async ({ admin, openApp }) => {
  const [owner, viewer] = await Promise.all([seedAccount(admin), seedAccount(admin)]);
  const { mapId } = await seedMap(admin.db, {
    owner,
    viewers: [viewer],
    content: createBranchData(LINES, PICKED_SLIDES),
  });
  const page = await openEditor(openApp, viewer, mapId);
  await tapButtons(page, 'Map menu', 'Present');
  await expectSlide(page, '1 of 4', 'Press');
});

test('the Slides sheet picks and reorders the slides', async ({ admin, openApp }) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, LINES);
  await tapButtons(page, 'Map menu', 'Slides');
  for (const name of ['Research', 'Beta']) await page.getByRole('checkbox', { name }).tap();
  await page.getByRole('tab', { name: 'Order' }).tap();
  await tapButtons(page, 'Move Beta up');
  await tapButtons(page, 'Present 2 slides');
  await expectSlide(page, '1 of 2', 'Beta');

  const slidesQuery = admin.db
    .collection(`maps/${mapId}/topics`)
    .where('slideOrder', '>', 0)
    .orderBy('slideOrder');
  await expect
    .poll(async () => (await slidesQuery.get()).docs.map((topic) => topic.get('text')))
    .toEqual(['Beta', 'Research']);
});
