import type { Page } from '@playwright/test';

import { dispatchTouch, getSettledCenter, moveFingers, tapCenter } from './touch';

/** A topic's accessible name is its text, followed by a comma and its badges when it has any. */
export function getTopic(page: Page, text: string) {
  const [exactName, namePrefix] = [text, `${text}, `].map((name) => JSON.stringify(name));
  return page
    .getByTestId('map-canvas')
    .last()
    .locator(`[data-testid^="topic-"]:is([aria-label=${exactName}], [aria-label^=${namePrefix}])`);
}

export async function tapTopic(page: Page, text: string) {
  await tapCenter(getTopic(page, text));
}

/** Picks a topic up with a long press and moves the finger to `destination`, without releasing it. */
export async function holdTopicOver(page: Page, text: string, destination: { x: number; y: number }) {
  const start = await getSettledCenter(getTopic(page, text));
  await dispatchTouch(page, 'touchStart', [start]);
  await page.getByTestId('dragged-topic').waitFor();
  await moveFingers(page, [start], [destination]);
}

export async function dragTopic(page: Page, fromText: string, toText: string) {
  await holdTopicOver(page, fromText, await getSettledCenter(getTopic(page, toText)));
  await dispatchTouch(page, 'touchEnd', []);
  await page.getByTestId('dragged-topic').waitFor({ state: 'detached' });
}
