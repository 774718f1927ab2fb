import { createHmac } from 'node:crypto';

import type { Settings } from './settings';

/** For values with so few possibilities, such as codes and addresses, that a plain hash could be reversed. */
export function computeKeyedHash({ codeSecret }: Settings, parts: string[]): string {
  return createHmac('sha256', codeSecret).update(JSON.stringify(parts)).digest('hex');
}
