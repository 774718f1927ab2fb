import { LIMITS } from '@/constants/limits';

import type { BranchData, BranchTopic } from '../branchData';
import type { CommandRefusal } from '../commandResult';
import type { IdGenerator } from '../ids';
import type { MapDocument } from '../mapDocument';
import { createRecordPatch, updateRecordPatch, type Patch } from '../patch';
import { getConnectionId, ROOT_TOPIC_ID, type BranchSide, type RecordFields } from '../records';
import { allocateOrders, getLighterSide, getSideWeights, type Placement } from './placement';
import { REFUSALS } from './refusals';

/** `topicIds` is parallel to BranchData.topics. Attachments are not inserted: their bytes need copying. */
export type InsertResult = { ok: true; patches: Patch[]; topicIds: string[] } | CommandRefusal;

function omitUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;
}

export function getTopicFields(branchTopic: BranchTopic): Partial<RecordFields<'topics'>> {
  const { depth, task, attachments, ...fields } = branchTopic;
  return omitUndefined(fields);
}

export function findLimitRefusal(topic: BranchTopic, baseDepth: number): CommandRefusal | undefined {
  if (baseDepth + topic.depth > LIMITS.topicDepth) return REFUSALS.tooDeep;
  if (topic.text.length > LIMITS.topicTextLength) return REFUSALS.textTooLong;
  return (topic.note?.length ?? 0) > LIMITS.noteLength ? REFUSALS.noteTooLong : undefined;
}

/** The size of the top-level branch that starts at `startIndex`. */
function countBranchTopics(topics: BranchTopic[], startIndex: number): number {
  let endIndex = startIndex + 1;
  while (endIndex < topics.length && topics[endIndex]?.depth !== 0) endIndex += 1;
  return endIndex - startIndex;
}

/** Sides for the top-level topics, by index: a leading run goes right and the rest left, to balance the map. */
function balanceSides(document: MapDocument, topics: BranchTopic[]): (topicIndex: number) => BranchSide {
  const weights = getSideWeights(document);
  const isSingleBranch = topics.filter((topic) => topic.depth === 0).length === 1;
  if (isSingleBranch) return () => getLighterSide(weights);
  const rightQuota = (weights.left + topics.length - weights.right) / 2;
  return (topicIndex) => {
    const midpoint = topicIndex + countBranchTopics(topics, topicIndex) / 2;
    return midpoint <= rightQuota ? 'right' : 'left';
  };
}

/** Creates the tasks and connections of `data` for topics that already have the ids `topicIds`. */
export function createDependentPatches(data: BranchData, topicIds: string[]): Patch[] {
  const patches: Patch[] = [];
  topicIds.forEach((topicId, index) => {
    const task = data.topics[index]?.task;
    if (task) patches.push(createRecordPatch('tasks', topicId, { ...omitUndefined(task), topicId }));
  });
  const connectionIds = new Set<string>();
  for (const { fromIndex, toIndex, label } of data.connections) {
    const fromTopicId = topicIds[fromIndex];
    const toTopicId = topicIds[toIndex];
    if (!fromTopicId || !toTopicId || fromTopicId === toTopicId) continue;
    const connectionId = getConnectionId(fromTopicId, toTopicId);
    if (connectionIds.has(connectionId)) continue;
    connectionIds.add(connectionId);
    patches.push(createRecordPatch('connections', connectionId, { fromTopicId, toTopicId, label }));
  }
  return patches;
}

export function insertBranch(
  document: MapDocument,
  data: BranchData,
  placement: Placement,
  generateId: IdGenerator,
): InsertResult {
  const parent = document.getTopic(placement.parentId);
  if (!parent) return REFUSALS.topicMissing;
  if (document.topicCount + data.topics.length > LIMITS.topicsPerMap) return REFUSALS.tooManyTopics;

  const baseDepth = document.getAncestorIds(parent.id).length + 1;
  const topLevelCount = data.topics.filter((topic) => topic.depth === 0).length;
  const { getOrder, renumberPatches: patches } = allocateOrders(document, placement, topLevelCount);
  const getBalancedSide = parent.id === ROOT_TOPIC_ID ? balanceSides(document, data.topics) : undefined;
  if (parent.collapsed) patches.push(updateRecordPatch('topics', parent.id, { collapsed: false }));

  const topicIds: string[] = [];
  const parentsByDepth = [{ id: parent.id, childCount: 0 }];
  for (const [index, topic] of data.topics.entries()) {
    const refusal = findLimitRefusal(topic, baseDepth);
    if (refusal) return refusal;
    const topicParent = parentsByDepth[topic.depth];
    if (!topicParent) throw new RangeError(`topics[${index}].depth=${topic.depth} skips a level`);

    const id = generateId();
    const order = topic.depth === 0 ? getOrder(topicParent.childCount) : topicParent.childCount + 1;
    const fields = { ...getTopicFields(topic), parentId: topicParent.id, order };
    if (topic.depth === 0 && getBalancedSide)
      fields.side = placement.side ?? topic.side ?? getBalancedSide(index);
    patches.push(createRecordPatch('topics', id, fields));
    topicIds.push(id);
    topicParent.childCount += 1;
    parentsByDepth.splice(topic.depth + 1, Infinity, { id, childCount: 0 });
  }
  return { ok: true, patches: [...patches, ...createDependentPatches(data, topicIds)], topicIds };
}

export function addTopic(document: MapDocument, id: string, placement: Placement, text = ''): InsertResult {
  return insertBranch(document, { topics: [{ text, depth: 0 }], connections: [] }, placement, () => id);
}
