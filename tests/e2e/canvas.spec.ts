import { dragTopic, getTopic, holdTopicOver } from './support/canvas';
import { getButton, openEditor, openSeededMap } from './support/editor';
import { test as appTest, expect } from './support/fixtures';
import { dispatchTouch, getSettledCenter, moveFingers, pinchFingers, swipeFinger } from './support/touch';

const SCREEN_CENTER = { x: 195, y: 422 };
const HOLD = { holdMs: 400 };
const SMALL_MAP = ['Root', '  A', '    C', '  B'];
const SIDES = { A: { side: 'right' }, B: { side: 'right' } };

const test = appTest.extend({
  openMap: ({ admin, openApp }, provideFixture) =>
    provideFixture(async (lines = SMALL_MAP, contextOptions = {}) => {
      const map = await openSeededMap({ admin, openApp }, lines, { fieldsByText: SIDES, contextOptions });
      await getCenter(map.page, lines.at(-1).trim());
      const getTopicRef = (text) => admin.db.doc(`maps/${map.mapId}/topics/${map.topicIdsByText[text]}`);
      return {
        ...map,
        openDevice: () => openEditor(openApp, map.owner, map.mapId),
        readTopic: async (text) => (await getTopicRef(text).get()).data(),
      };
    }),
});

function getCenter(page, text) {
  return getSettledCenter(getTopic(page, text));
}

/** A main topic with one line is 40 points high at 1×. */
async function getZoom(page) {
  return ((await getTopic(page, 'B').boundingBox())?.height ?? NaN) / 40;
}

function expectNear(point, expectedPoint, tolerance = 2) {
  expect(Math.hypot(point.x - expectedPoint.x, point.y - expectedPoint.y)).toBeLessThan(tolerance);
}

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('Acceptance 2: dragging C onto B makes it a child of B, also on a second device', async ({
  openMap,
}) => {
  const { page, openDevice, readTopic, topicIdsByText } = await openMap();
  const secondPage = await openDevice();

  await dragTopic(page, 'C', 'B');

  await expect(getTopic(secondPage, 'B')).toHaveAttribute('aria-expanded', 'true');
  expect((await getCenter(secondPage, 'C')).y).toBeCloseTo((await getCenter(secondPage, 'B')).y, 0);
  expect((await readTopic('C')).parentId).toBe(topicIdsByText.B);
});

test('Acceptance 3: dragging A onto its child C is rejected, and A snaps back', async ({ openMap }) => {
  const { page, readTopic } = await openMap();
  const startPoint = await getCenter(page, 'A');

  await holdTopicOver(page, 'A', await getCenter(page, 'C'));
  await expect(page.getByText('Can’t drop on its own branch')).toBeVisible();
  await dispatchTouch(page, 'touchEnd', []);

  await expect(page.getByTestId('dragged-topic')).toBeHidden();
  expectNear(await getCenter(page, 'A'), startPoint);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  expect((await readTopic('A')).parentId).toBe('root');
});

for (const { zoom, fromDistance, toDistance } of [
  { zoom: 0.25, fromDistance: 180, toDistance: 20 },
  { zoom: 3, fromDistance: 20, toDistance: 180 },
]) {
  test(`at ${zoom}× after a pan, a dragged topic stays under the finger and lands on its target`, async ({
    openMap,
  }) => {
    const { page, readTopic, topicIdsByText } = await openMap();
    await swipeFinger(page, await getCenter(page, 'A'), { x: 160, y: 422 }, HOLD);
    await pinchFingers(page, SCREEN_CENTER, fromDistance, toDistance);
    await pinchFingers(page, SCREEN_CENTER, fromDistance, toDistance);
    await expect.poll(() => getZoom(page)).toBeCloseTo(zoom);
    await swipeFinger(page, SCREEN_CENTER, { x: 195, y: 330 }, HOLD);

    const target = await getCenter(page, 'B');
    await holdTopicOver(page, 'C', target);
    expectNear(await getSettledCenter(page.getByTestId('dragged-topic')), target);
    await dispatchTouch(page, 'touchEnd', []);

    await expect.poll(async () => (await readTopic('C')).parentId).toBe(topicIdsByText.B);
  });
}

test('a pinch that starts on a topic zooms about the fingers and drags nothing', async ({ openMap }) => {
  const { page } = await openMap();
  const [first, second] = [await getCenter(page, 'A'), await getCenter(page, 'B')];
  const startZoom = await getZoom(page);

  await dispatchTouch(page, 'touchStart', [first]);
  await expect(page.getByTestId('dragged-topic')).toBeVisible();
  await dispatchTouch(page, 'touchStart', [first, second]);
  await moveFingers(
    page,
    [first, second],
    [
      { x: first.x, y: first.y - 50 },
      { x: second.x, y: second.y + 50 },
    ],
  );
  await dispatchTouch(page, 'touchEnd', []);

  const [zoomedFirst, zoomedSecond] = [await getCenter(page, 'A'), await getCenter(page, 'B')];
  expect(await getZoom(page)).toBeGreaterThan(1.3 * startZoom);
  expectNear(
    { x: zoomedFirst.x, y: (zoomedFirst.y + zoomedSecond.y) / 2 },
    { x: first.x, y: (first.y + second.y) / 2 },
    8,
  );
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a drop between siblings is previewed and reorders them', async ({ openMap }) => {
  const { page, readTopic } = await openMap();
  const { x, y } = await getCenter(page, 'A');

  await holdTopicOver(page, 'B', { x, y: y - 28 });
  await expect(page.getByText('Move above “A”')).toBeVisible();
  await dispatchTouch(page, 'touchEnd', []);

  await expect.poll(async () => (await readTopic('B')).order).toBeLessThan((await readTopic('A')).order);
});

test('a drag at the edge scrolls the canvas, and a free drop stays where it is released', async ({
  openMap,
}) => {
  const { page, readTopic } = await openMap();
  const edgePoint = { x: 386, y: 250 };
  const dropPoint = { x: 200, y: 250 };

  await holdTopicOver(page, 'C', edgePoint);
  await expect(page.getByTestId('topic-root')).not.toBeInViewport();
  await moveFingers(page, [edgePoint], [dropPoint]);
  await expect(page.getByText('Place here')).toBeVisible();
  await dispatchTouch(page, 'touchEnd', []);

  await expect.poll(async () => (await readTopic('C')).x).toBeGreaterThan(100);
  expectNear(await getCenter(page, 'C'), dropPoint);
});

test('long Latin, CJK, URL and right-to-left text wraps with no clipping or overlap', async ({ openMap }) => {
  const texts = [
    'Wm'.repeat(250),
    '思维导图'.repeat(125),
    `https://example.com/${'reports/2027/quarterly-summary?section=growth&'.repeat(6)}`,
    'نخطط لإطلاق المنتج في الربيع مع فريق التسويق '.repeat(5).trim(),
    'אנחנו מתכננים את ההשקה באביב '.repeat(5).trim(),
  ];
  const lines = ['Root', '  Text', ...texts.map((text) => `    ${text}`)];
  const { page } = await openMap(lines, { viewport: { width: 900, height: 2000 } });

  let previousBottom = -Infinity;
  for (const text of texts) {
    const { box, glyphs } = await getTopic(page, text).evaluate((element) => {
      const range = document.createRange();
      range.selectNodeContents(element.firstElementChild);
      return {
        box: element.getBoundingClientRect().toJSON(),
        glyphs: range.getBoundingClientRect().toJSON(),
      };
    });
    expect(box.width).toBeLessThan(260);
    expect(box.top).toBeGreaterThan(previousBottom);
    expect(glyphs.left).toBeGreaterThan(box.left);
    expect(glyphs.right).toBeLessThan(box.right);
    expect(glyphs.top).toBeGreaterThan(box.top);
    expect(glyphs.bottom).toBeLessThan(box.bottom);
    previousBottom = box.bottom;
  }
});

test('the mouse wheel pans, and zooms with Control', async ({ openMap }) => {
  const { page } = await openMap(SMALL_MAP, { isMobile: false, viewport: { width: 1280, height: 800 } });
  const { x, y } = await getCenter(page, 'B');

  await page.mouse.move(x, y - 100);
  await page.mouse.wheel(0, 100);
  await expect.poll(async () => (await getCenter(page, 'B')).y).toBeCloseTo(y - 100, 0);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);

  await expect.poll(() => getZoom(page)).toBeGreaterThan(1.2);
  expectNear(await getCenter(page, 'B'), { x, y: y - 100 });
});

test('rotation keeps the same map point in the centre', async ({ openMap }) => {
  const { page } = await openMap();
  const { x, y } = await getCenter(page, 'Root');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(async () => (await getCenter(page, 'Root')).x).toBeGreaterThan(x);
  expectNear(await getCenter(page, 'Root'), { x: 422 + x - SCREEN_CENTER.x, y: 195 + y - SCREEN_CENTER.y });
});
