import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';

import { ACCOUNT_DELETION_GRACE_DAYS } from '@/constants/limits';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';
import { getUserRef } from '../shared/users';
import { buildDeletionScheduledMail, buildOwnerLeavingMail, sendNotification } from './accountMail';
import { queryOwnedMaps } from './purgeAccounts';

/** Each request mails every member of the user's maps. */
const DELETION_REQUEST_LIMIT: RateLimit = {
  name: 'accountDeletion',
  maxCount: 5,
  windowMs: millisecondsInDay,
};
const CONCURRENT_MAIL_COUNT = 10;

async function getSharedTitlesByMember(db: Firestore, ownerId: string): Promise<Map<string, string[]>> {
  const titlesByMember = new Map<string, string[]>();
  const maps = await queryOwnedMaps(db, ownerId).select('title', 'memberIds').get();
  for (const map of maps.docs) {
    for (const memberId of map.get('memberIds')) {
      const titles = titlesByMember.get(memberId) ?? [];
      titles.push(map.get('title'));
      titlesByMember.set(memberId, titles);
    }
  }
  titlesByMember.delete(ownerId);
  return titlesByMember;
}

/** Sends each member one mail that lists all the maps they will lose. */
async function warnMembers(
  context: ServerContext,
  { userId, user }: Caller,
  deleteAt: number,
): Promise<void> {
  const { db, settings } = context;
  const warnMember = async ([memberId, titles]: [string, string[]]): Promise<void> => {
    const member = (await getUserRef(db, memberId).get()).data();
    const mail = buildOwnerLeavingMail(user.displayName, titles, deleteAt, settings);
    if (member) await sendNotification(context, member.email, mail);
  };
  const entries = [...(await getSharedTitlesByMember(db, userId))];
  for (let start = 0; start < entries.length; start += CONCURRENT_MAIL_COUNT) {
    await Promise.all(entries.slice(start, start + CONCURRENT_MAIL_COUNT).map(warnMember));
  }
}

/** A repeated request keeps the first date and sends no mail. */
export async function requestAccountDeletion(context: ServerContext, caller: Caller): Promise<void> {
  const { userId, user } = caller;
  if (user.deleteAt) return;
  await consumeRateLimit(context, DELETION_REQUEST_LIMIT, userId);

  const deleteAt = context.clock.now() + ACCOUNT_DELETION_GRACE_DAYS * millisecondsInDay;
  await getUserRef(context.db, userId).update({ deleteAt: Timestamp.fromMillis(deleteAt) });
  await sendNotification(context, user.email, buildDeletionScheduledMail(deleteAt, context.settings));
  await warnMembers(context, caller, deleteAt);
}

export async function cancelAccountDeletion({ db }: ServerContext, { userId }: Caller): Promise<void> {
  await getUserRef(db, userId).update({ deleteAt: FieldValue.delete() });
}
