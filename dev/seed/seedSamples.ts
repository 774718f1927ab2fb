import { addYears } from 'date-fns/addYears';
import { subHours } from 'date-fns/subHours';
import { deleteApp } from 'firebase-admin/app';
import { Timestamp } from 'firebase-admin/firestore';

import type { Identity } from '@/functions/src/shared/maps';
import { findUserByEmail, type UserDocument } from '@/functions/src/shared/users';

import { connectAdmin, type AdminClient } from '../adminClient';
import { buildRevisionMap } from './samples/revisionMap';
import { buildHiringMap, buildLaunchMap, buildOffsiteMap } from './samples/teamMaps';
import { seedAccount } from './seedAccount';
import { seedMap } from './seedMap';

const SAM = { email: 'sam@example.com', displayName: 'Sam Reyes' };
const ANA = { email: 'ana@example.com', displayName: 'Ana Lee' };
const JO = { email: 'jo@example.com', displayName: 'Jo Okafor' };

async function ensureAccount(
  admin: AdminClient,
  person: Omit<Identity, 'userId'>,
  fields: Partial<UserDocument> = {},
): Promise<Identity> {
  const account = await findUserByEmail(admin.db, person.email);
  return account ? { ...person, userId: account.userId } : seedAccount(admin, { ...person, ...fields });
}

function getPastTimestamp(hoursAgo: number): Timestamp {
  return Timestamp.fromDate(subHours(Date.now(), hoursAgo));
}

async function createSamples(admin: AdminClient): Promise<void> {
  const sam = await ensureAccount(admin, SAM);
  const ana = await ensureAccount(admin, ANA, {
    plan: 'pro',
    periodEnd: Timestamp.fromDate(addYears(Date.now(), 1)),
  });
  const jo = await ensureAccount(admin, JO);
  const sampleMaps = [
    {
      mapId: 'sample-launch',
      owner: sam,
      editors: [ana],
      viewers: [jo],
      content: buildLaunchMap(sam.userId, ana.userId),
    },
    {
      mapId: 'sample-offsite',
      owner: ana,
      editors: [sam],
      content: buildOffsiteMap(ana.userId, sam.userId),
      mapFields: { themeId: 'ocean', updatedAt: getPastTimestamp(1) },
    },
    {
      mapId: 'sample-revision',
      owner: sam,
      content: buildRevisionMap(sam.userId),
      mapFields: { themeId: 'paper', updatedAt: getPastTimestamp(24) },
    },
    {
      mapId: 'sample-hiring',
      owner: jo,
      viewers: [sam],
      content: buildHiringMap(jo.userId),
      mapFields: { themeId: 'ember', updatedAt: getPastTimestamp(96) },
    },
  ];
  for (const options of sampleMaps) {
    // Removes the records of an interrupted earlier run.
    await admin.db.recursiveDelete(admin.db.doc(`maps/${options.mapId}`));
    await seedMap(admin.db, options);
  }
}

async function seedSamples(): Promise<void> {
  const admin = connectAdmin();
  // The marker keeps a later start from undoing edits to the samples or recreating deleted ones.
  const markerRef = admin.db.doc('devMarkers/samples');
  if (!(await markerRef.get()).exists) {
    await createSamples(admin);
    await markerRef.set({ seededAt: Timestamp.now() });
  }
  await deleteApp(admin.app);
  console.log(`
Sample accounts (sign in with the code that arrives in the inbox):
  ${SAM.email}  Basic, owns "Spring launch"
  ${ANA.email}  Pro, an editor of it
  ${JO.email}   Basic, a viewer of it`);
}

void seedSamples();
