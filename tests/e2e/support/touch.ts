import type { Locator, Page } from '@playwright/test';

import { getCdpSession } from './network';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 12;
const FRAME_MS = 16;

/** Sends a real touch event. `points` lists the fingers that are down. */
export async function dispatchTouch(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  points: Point[],
) {
  const session = await getCdpSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
  });
}

export async function moveFingers(page: Page, from: Point[], to: Point[]) {
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const progress = step / MOVE_STEP_COUNT;
    const points = from.map(({ x, y }, index) => ({
      x: x + ((to[index]?.x ?? x) - x) * progress,
      y: y + ((to[index]?.y ?? y) - y) * progress,
    }));
    await dispatchTouch(page, 'touchMove', points);
    await page.waitForTimeout(FRAME_MS);
  }
}

/** The element's centre, once it has stopped moving. */
export async function getSettledCenter(locator: Locator): Promise<Point> {
  let previousBox;
  for (;;) {
    const box = await locator.boundingBox();
    if (box && JSON.stringify(box) === JSON.stringify(previousBox)) {
      return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    }
    previousBox = box;
    await locator
      .page()
      .evaluate(() => new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 80)));
  }
}

/** Taps by coordinates, for elements such as topics that the canvas hit-tests itself. */
export async function tapCenter(locator: Locator) {
  const { x, y } = await getSettledCenter(locator);
  await locator.page().touchscreen.tap(x, y);
}

/**
 * A `holdMs` before the release ends the gesture without momentum.
 * Pass it when a tap follows, because Chromium uses the next tap to cancel a fling and sends no click.
 */
export async function swipeFinger(page: Page, from: Point, to: Point, { holdMs = 0 } = {}) {
  await dispatchTouch(page, 'touchStart', [from]);
  await moveFingers(page, [from], [to]);
  await page.waitForTimeout(holdMs);
  await dispatchTouch(page, 'touchEnd', []);
}

export async function pinchFingers(page: Page, center: Point, fromDistance: number, toDistance: number) {
  const getFingers = (distance: number) =>
    [-1, 1].map((sign) => ({ x: center.x + (sign * distance) / 2, y: center.y }));
  await dispatchTouch(page, 'touchStart', getFingers(fromDistance));
  await moveFingers(page, getFingers(fromDistance), getFingers(toDistance));
  await dispatchTouch(page, 'touchEnd', []);
}
