import { z } from 'zod';

import { mapInfoSchema, storedRoleSchema } from '@/src/lib/model/mapInfoSchema';
import { ENTITIES, RECORD_DEFAULTS, TEXT_FIELDS, type Entity, type MapRecord } from '@/src/lib/model/records';

import type { Change, PendingOp } from '../queue/pendingOp';

/** Stored in every row. tests/fixtures/formats holds a sample of each version. */
export const LOCAL_FORMAT_VERSION = 1;

/** Android reads at most 2 MB a row, and a UTF-16 unit takes up to 3 bytes. */
export const MAX_ROW_LENGTH = 650_000;

/** A row of this length takes no more items. The largest item still fits under MAX_ROW_LENGTH. */
export const TARGET_ROW_LENGTH = 100_000;

const rowSchema = z.object({ formatVersion: z.literal(LOCAL_FORMAT_VERSION) });
const entitySchema = z.enum(ENTITIES);

const changeSchema = z
  .union([
    z.object({
      op: z.enum(['create', 'update']),
      entity: entitySchema,
      id: z.string(),
      fields: z.record(z.string(), z.unknown()),
      listChange: z
        .object({
          field: z.enum(['links', 'attachmentIds']),
          action: z.enum(['add', 'remove']),
          value: z.string(),
          index: z.number().optional(),
        })
        .optional(),
      replacedText: z.partialRecord(z.enum(TEXT_FIELDS), z.string()).optional(),
    }),
    z.object({ op: z.literal('create'), entity: z.literal('map'), fields: z.object({ title: z.string() }) }),
    z.object({
      op: z.literal('update'),
      entity: z.literal('map'),
      fields: z.object({ title: z.string(), themeId: z.string() }).partial(),
    }),
  ])
  // The security rules validate a patch's fields.
  .transform((change) => change as Change);

/** Consecutive ops of one writer on one map. */
export const opRowSchema = rowSchema.extend({
  mapId: z.string(),
  /** Names the map under Recovered after its local copy has been wiped. */
  mapTitle: z.string(),
  ops: z.array(
    z.object({
      writerId: z.string(),
      sequence: z.int(),
      createdAt: z.number(),
      change: changeSchema,
      isOverLimit: z.boolean().optional(),
    }),
  ),
});
export type OpRow = Omit<z.output<typeof opRowSchema>, 'formatVersion'>;

export const recoveredRowSchema = opRowSchema.extend({
  reason: z.enum(['refused', 'access-lost', 'topic-deleted']),
  /** Orders the rows without relying on the device's clock. */
  index: z.int(),
});
export type RecoveredRow = Omit<z.output<typeof recoveredRowSchema>, 'formatVersion'>;

export const copyHeaderSchema = rowSchema.extend({
  /** Part of each bucket's key. It changes whenever records are assigned to buckets anew. */
  generation: z.string(),
  bucketCount: z.int().nonnegative(),
  state: z.object({
    map: mapInfoSchema.nullable(),
    role: storedRoleSchema.nullable(),
    /** False until every page of a first load has arrived. */
    isComplete: z.boolean(),
    /** Server time before the last full load. 0 requests a full load. */
    loadedAt: z.number(),
    /** Server time up to which each collection has been merged. */
    watermarks: z.partialRecord(entitySchema, z.number()),
    /** Device time at which the user last opened the map, or 0. Orders eviction. */
    openedAt: z.number(),
  }),
});
export type CopyHeader = Omit<z.output<typeof copyHeaderSchema>, 'formatVersion'>;
export type CopyState = CopyHeader['state'];

type CompactRecord = Partial<MapRecord>;

/** Records were validated when they came from the server. Repeating that would dominate opening a large map. */
export const copyBucketSchema = rowSchema.extend({
  entity: entitySchema,
  records: z.custom<CompactRecord[]>(
    (records) => Array.isArray(records) && records.every((record) => typeof record?.id === 'string'),
  ),
});

export function omitDefaults(entity: Entity, record: MapRecord): CompactRecord {
  const defaults: Record<string, unknown> = RECORD_DEFAULTS[entity];
  const compactRecord: Record<string, unknown> = {};
  for (const field in record) {
    const value: unknown = record[field as keyof MapRecord];
    const isDefault = Array.isArray(value) ? value.length === 0 : value === defaults[field];
    if (!isDefault) compactRecord[field] = value;
  }
  return compactRecord;
}

export function restoreDefaults(entity: Entity, records: CompactRecord[]): MapRecord[] {
  const defaults = { id: '', ...RECORD_DEFAULTS[entity] };
  return records.map((record) => ({ ...defaults, ...record }) as MapRecord);
}

export type OpChunk = [PendingOp, ...PendingOp[]];

/** Splits `ops` into runs that each fit one row. */
export function splitIntoChunks(ops: readonly PendingOp[]): OpChunk[] {
  const chunks: OpChunk[] = [];
  let chunkLength = 0;
  for (const op of ops) {
    const chunk = chunks.at(-1);
    if (chunk && chunkLength < TARGET_ROW_LENGTH) {
      chunk.push(op);
    } else {
      chunks.push([op]);
      chunkLength = 0;
    }
    chunkLength += JSON.stringify(op).length;
  }
  return chunks;
}
