import type { Firestore } from 'firebase-admin/firestore';

import {
  buildStoredMap,
  buildStoredMember,
  buildStoredRecord,
  getMapRef,
  getMemberRef,
  type Identity,
  type StoredMap,
} from '@/functions/src/shared/maps';
import type { BranchData } from '@/src/lib/model/branchData';
import { buildDocument } from '@/src/lib/model/commands/populateMap';
import { createId } from '@/src/lib/model/ids';
import type { Role } from '@/src/lib/model/mapInfo';
import { ENTITIES, ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { createThumbnail } from '@/src/lib/model/thumbnail';

const BATCH_SIZE = 500;

export interface SeedMapOptions {
  /** Defaults to a random id. */
  mapId?: string;
  owner: Identity;
  /** The first topic is the root. */
  content: BranchData;
  /** Defaults to the root's text. */
  title?: string;
  editors?: Identity[];
  viewers?: Identity[];
  /** The records' `updatedAt`. Defaults to the time of the write. */
  editedAt?: Date;
  mapFields?: Partial<StoredMap>;
}

export interface SeededMap {
  mapId: string;
  topicIdsByText: Record<string, string>;
}

export async function seedMap(db: Firestore, options: SeedMapOptions): Promise<SeededMap> {
  const { mapId = createId(), owner, content, editors = [], viewers = [] } = options;
  const mapRef = getMapRef(db, mapId);
  const document = buildDocument(content, createId);

  const records = ENTITIES.flatMap((entity) =>
    [...document.getRecords(entity)].map((record) => ({ entity, record })),
  );
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const recordBatch = db.batch();
    for (const { entity, record } of records.slice(start, start + BATCH_SIZE)) {
      recordBatch.set(mapRef.collection(entity).doc(record.id), {
        ...buildStoredRecord(mapId, record, owner.userId),
        ...(options.editedAt && { updatedAt: options.editedAt }),
      });
    }
    await recordBatch.commit();
  }

  const identitiesByRole: [Role, Identity[]][] = [
    ['owner', [owner]],
    ['editor', editors],
    ['viewer', viewers],
  ];
  const roles: Record<string, Role> = {};
  const batch = db.batch();
  for (const [role, identities] of identitiesByRole) {
    for (const identity of identities) {
      roles[identity.userId] = role;
      batch.set(
        getMemberRef(db, mapId, identity.userId),
        buildStoredMember(mapId, identity, role, Date.now()),
      );
    }
  }
  const title = options.title ?? document.getTopic(ROOT_TOPIC_ID)?.text ?? '';
  batch.set(mapRef, {
    ...buildStoredMap(owner, title, Date.now()),
    roles,
    memberIds: Object.keys(roles),
    thumbnail: createThumbnail(document),
    ...options.mapFields,
  });
  await batch.commit();

  const topics = [...document.getRecords('topics')];
  return { mapId, topicIdsByText: Object.fromEntries(topics.map(({ text, id }) => [text, id])) };
}
