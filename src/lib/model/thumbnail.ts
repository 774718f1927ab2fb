import { z } from 'zod';

import type { MapDocument } from './mapDocument';
import { ROOT_TOPIC_ID, type BranchSide } from './records';

const FORMAT_VERSION = 1;
const MAX_BRANCHES_PER_SIDE = 5;
const MAX_CHILDREN_PER_BRANCH = 4;

export const MAX_THUMBNAIL_LENGTH = 1_000;

const branchesSchema = z
  .array(z.object({ colorIndex: z.int().min(0), childCount: z.int().min(0).max(MAX_CHILDREN_PER_BRANCH) }))
  .max(MAX_BRANCHES_PER_SIDE);
const thumbnailSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  left: branchesSchema,
  right: branchesSchema,
});

/** The first two levels of a map. It holds no colours, so a theme change needs no new thumbnail. */
export type Thumbnail = z.output<typeof thumbnailSchema>;
export type ThumbnailBranch = Thumbnail[BranchSide][number];

function createEmptyThumbnail(): Thumbnail {
  return { formatVersion: FORMAT_VERSION, left: [], right: [] };
}

export function createThumbnail(document: MapDocument): string {
  const thumbnail = createEmptyThumbnail();
  document.getChildIds(ROOT_TOPIC_ID).forEach((topicId, colorIndex) => {
    const branches = thumbnail[document.getBranchSide(topicId)];
    if (branches.length === MAX_BRANCHES_PER_SIDE) return;
    const childCount = Math.min(document.getChildIds(topicId).length, MAX_CHILDREN_PER_BRANCH);
    branches.push({ colorIndex, childCount });
  });
  return JSON.stringify(thumbnail);
}

/** An empty, malformed or newer `serialized` value yields a thumbnail with only the root. */
export function parseThumbnail(serialized: string): Thumbnail {
  try {
    return thumbnailSchema.parse(JSON.parse(serialized));
  } catch {
    return createEmptyThumbnail();
  }
}
