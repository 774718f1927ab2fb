import { randomUUID } from 'node:crypto';

import type { Identity } from '@/functions/src/shared/maps';
import { buildUserDocument, getUserRef, type UserDocument } from '@/functions/src/shared/users';

import type { AdminClient } from '../adminClient';

/** Creates an account as sign-in would, with a unique address unless `fields` gives one. */
export async function seedAccount(
  { db, auth }: Pick<AdminClient, 'db' | 'auth'>,
  fields: Partial<UserDocument> = {},
): Promise<Identity> {
  const { email = `user-${randomUUID().slice(0, 8)}@example.com`, displayName = 'Sam Reyes' } = fields;
  const { uid: userId } = await auth.createUser({});
  await getUserRef(db, userId).set({ ...buildUserDocument(email, Date.now()), displayName, ...fields });
  return { userId, email, displayName };
}
