import { v4 as createUuid } from 'uuid';

/** Commands take the generator as a parameter so that seeded tests are reproducible. */
export type IdGenerator = () => string;

/** Never contains "_", which separates the two topic ids of a connection id. */
export function createId(): string {
  return createUuid().replaceAll('-', '');
}
