import { z } from 'zod';

import type { FoldOverrides } from '../folding';
import type { MapDocument } from '../mapDocument';
import { createRecordPatch, deleteRecordPatch } from '../patch';
import { ROOT_TOPIC_ID } from '../records';

export const SLUG_LENGTH = 10;

const LARGE_MAP_TOPIC_COUNT = 500;
const LARGE_BRANCH_TOPIC_COUNT = 10;

export const slugSchema = z
  .string()
  .length(SLUG_LENGTH)
  .regex(/^[A-Za-z0-9]+$/);

const publicTopicFieldsSchema = z
  .object({
    parentId: z.string(),
    order: z.number(),
    text: z.string(),
    x: z.number(),
    y: z.number(),
    side: z.enum(['left', 'right']),
    collapsed: z.boolean(),
    icon: z.string(),
    fillColor: z.string(),
    textColor: z.string(),
    shape: z.string(),
    slideOrder: z.number(),
  })
  .partial();

const publicConnectionFieldsSchema = z
  .object({ fromTopicId: z.string(), toTopicId: z.string(), label: z.string() })
  .partial();

/** The allowlist of record fields that publishing exposes. */
export const PUBLIC_FIELDS = {
  topics: Object.keys(publicTopicFieldsSchema.shape),
  connections: Object.keys(publicConnectionFieldsSchema.shape),
};

/** Records are ordered by id, and omit the fields that hold their default value. */
export const publicMapPageSchema = z.object({
  title: z.string(),
  themeId: z.string(),
  topics: z.array(publicTopicFieldsSchema.extend({ id: z.string() })),
  connections: z.array(publicConnectionFieldsSchema.extend({ id: z.string() })),
  hasMore: z.boolean(),
});

export type PublicMapPage = z.output<typeof publicMapPageSchema>;

export interface PublicMapCursor {
  afterTopicId?: string | null;
  afterConnectionId?: string | null;
}

export interface PublicMap {
  title: string;
  themeId: string;
  document: MapDocument;
}

/** Replaces the content of `document` once every page has arrived, so that a reload keeps the visitor's view. */
export async function loadPublicMap(
  document: MapDocument,
  fetchPage: (cursor: PublicMapCursor) => Promise<PublicMapPage>,
): Promise<PublicMap> {
  let page = await fetchPage({});
  let { topics, connections } = page;
  while (page.hasMore) {
    page = await fetchPage({ afterTopicId: topics.at(-1)?.id, afterConnectionId: connections.at(-1)?.id });
    topics = topics.concat(page.topics);
    connections = connections.concat(page.connections);
  }
  document.applyPatches([
    ...Array.from(document.getRecords('topics'), ({ id }) => deleteRecordPatch('topics', id)),
    ...Array.from(document.getRecords('connections'), ({ id }) => deleteRecordPatch('connections', id)),
    ...topics.map(({ id, ...fields }) => createRecordPatch('topics', id, fields)),
    ...connections.map(({ id, ...fields }) => createRecordPatch('connections', id, fields)),
  ]);
  return { title: page.title, themeId: page.themeId, document };
}

/** A large map opens as an overview: unfolded, its main branches would be many screens away from the root. */
export function foldLargeBranches(document: MapDocument): FoldOverrides {
  const overrides = new Map<string, boolean>();
  if (document.topicCount <= LARGE_MAP_TOPIC_COUNT) return overrides;
  document.walkBranch(ROOT_TOPIC_ID, ({ id }) => {
    const isLarge = document.getBranchStats(id).topicCount > LARGE_BRANCH_TOPIC_COUNT;
    if (isLarge && id !== ROOT_TOPIC_ID) overrides.set(id, true);
    return isLarge;
  });
  return overrides;
}
