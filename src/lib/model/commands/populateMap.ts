import type { BranchData } from '../branchData';
import type { IdGenerator } from '../ids';
import { MapDocument } from '../mapDocument';
import { createRecordPatch, updateRecordPatch } from '../patch';
import { ROOT_TOPIC_ID } from '../records';
import {
  createDependentPatches,
  findLimitRefusal,
  getTopicFields,
  insertBranch,
  type InsertResult,
} from './insertBranch';

/** A document in the state that the createMap callable leaves on the server: only the root topic. */
export function createRootDocument(rootText: string): MapDocument {
  const document = new MapDocument();
  document.applyPatches([createRecordPatch('topics', ROOT_TOPIC_ID, { text: rootText })]);
  return document;
}

/** Patches that fill a new map with `data`, whose single depth-0 topic becomes the root. */
export function populateMap(data: BranchData, generateId: IdGenerator): InsertResult {
  const [root, ...descendants] = data.topics;
  if (!root) throw new RangeError('data.topics must not be empty');
  const rootRefusal = findLimitRefusal(root, 0);
  if (rootRefusal) return rootRefusal;

  const branches = descendants.map((topic) => ({ ...topic, depth: topic.depth - 1 }));
  const inserted = insertBranch(
    createRootDocument(root.text),
    { topics: branches, connections: [] },
    { parentId: ROOT_TOPIC_ID },
    generateId,
  );
  if (!inserted.ok) return inserted;
  const topicIds = [ROOT_TOPIC_ID, ...inserted.topicIds];
  const rootPatch = updateRecordPatch('topics', ROOT_TOPIC_ID, getTopicFields(root));
  return {
    ok: true,
    topicIds,
    patches: [rootPatch, ...inserted.patches, ...createDependentPatches(data, topicIds)],
  };
}

/** Builds an in-memory map from `data`. Throws when `data` exceeds a limit. */
export function buildDocument(data: BranchData, generateId: IdGenerator): MapDocument {
  const result = populateMap(data, generateId);
  if (!result.ok) throw new RangeError(result.message);
  const document = createRootDocument('');
  document.applyPatches(result.patches);
  return document;
}
