import { expect } from '@playwright/test';

import { INBOX_URL } from '@/dev/addresses';

/** Newest first. */
export async function fetchMessages(address: string) {
  const response = await fetch(`${INBOX_URL}/api/messages?to=${encodeURIComponent(address)}`);
  return response.json();
}

export async function waitForMessage(address: string, subjectPattern: RegExp) {
  const findMessage = async () =>
    (await fetchMessages(address)).find(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findMessage).toBeDefined();
  return findMessage();
}
