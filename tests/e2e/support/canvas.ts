import type { Page } from '@playwright/test';

import { getSettledCenter, longPressAndDrag, tapCenter } from './touch';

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

export async function dragTopic(page: Page, fromText: string, toText: string) {
  const from = await getSettledCenter(getTopic(page, fromText));
  await longPressAndDrag(page, from, await getSettledCenter(getTopic(page, toText)));
}
