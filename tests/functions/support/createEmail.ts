import { randomUUID } from 'node:crypto';

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}
