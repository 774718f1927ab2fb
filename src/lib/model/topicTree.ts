import { ROOT_TOPIC_ID, type Topic } from './records';

const NO_IDS: readonly string[] = [];

type TopicLookup = (topicId: string) => Topic | undefined;

export function compareSiblings(first: Topic, second: Topic): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/**
 * Parent and child index over the live topics, updated incrementally.
 * Concurrent edits can leave orphans and cycles. Both are repaired on read, identically on every client:
 * an orphan, and the smallest id of a cycle, become children of the root.
 */
export class TopicTree {
  private readonly parentIdByTopicId = new Map<string, string>();
  private readonly childIdsByParentId = new Map<string, readonly string[]>();
  private repairedIds = new Set<string>();

  constructor(private readonly getLiveTopic: TopicLookup) {}

  getParentId(topicId: string): string | null {
    return this.parentIdByTopicId.get(topicId) ?? null;
  }

  getChildIds(topicId: string): readonly string[] {
    return this.childIdsByParentId.get(topicId) ?? NO_IDS;
  }

  isRepaired(topicId: string): boolean {
    return this.repairedIds.has(topicId);
  }

  /**
   * Re-indexes topics whose parentId, order or liveness changed and returns the ids whose child list changed.
   * With `attachOrphans` false, orphans stay unreachable because their parents may not have loaded yet.
   */
  updateTopics(changedIds: Iterable<string>, attachOrphans: boolean): Set<string> {
    const reorderedIds = new Set(changedIds);
    const candidateIds = new Set([...reorderedIds, ...this.repairedIds]);
    for (const topicId of reorderedIds) {
      if (!this.getLiveTopic(topicId)) this.getChildIds(topicId).forEach((id) => candidateIds.add(id));
    }
    this.repairedIds = this.findTopicsToRepair(candidateIds);
    this.repairedIds.forEach((topicId) => candidateIds.add(topicId));

    const addedIdsByParentId = new Map<string, string[]>();
    const getAddedIds = (parentId: string): string[] => {
      const addedIds = addedIdsByParentId.get(parentId) ?? [];
      addedIdsByParentId.set(parentId, addedIds);
      return addedIds;
    };
    for (const topicId of candidateIds) {
      const previousParentId = this.getParentId(topicId);
      const parentId = this.resolveParentId(topicId, attachOrphans);
      if (parentId === previousParentId && !reorderedIds.has(topicId)) continue;
      if (previousParentId !== null) getAddedIds(previousParentId);
      if (parentId === null) {
        this.parentIdByTopicId.delete(topicId);
      } else if (parentId !== previousParentId) {
        this.parentIdByTopicId.set(topicId, parentId);
        getAddedIds(parentId).push(topicId);
      }
    }
    addedIdsByParentId.forEach((addedIds, parentId) => this.rebuildChildIds(parentId, addedIds));
    return new Set(addedIdsByParentId.keys());
  }

  private resolveParentId(topicId: string, attachOrphans: boolean): string | null {
    const topic = this.getLiveTopic(topicId);
    if (!topic || topicId === ROOT_TOPIC_ID) return null;
    if (!this.repairedIds.has(topicId)) return topic.parentId;
    return attachOrphans ? ROOT_TOPIC_ID : null;
  }

  private findTopicsToRepair(candidateIds: Set<string>): Set<string> {
    const repairedIds = new Set<string>();
    const visitedIds = new Set<string>([ROOT_TOPIC_ID]);
    for (const candidateId of candidateIds) {
      const path: string[] = [];
      let topic = this.getLiveTopic(candidateId);
      while (topic && !visitedIds.has(topic.id)) {
        visitedIds.add(topic.id);
        path.push(topic.id);
        const parent = topic.parentId === null ? undefined : this.getLiveTopic(topic.parentId);
        if (!parent && topic.parentId !== ROOT_TOPIC_ID) repairedIds.add(topic.id);
        topic = parent;
      }
      const cycleStart = topic ? path.indexOf(topic.id) : -1;
      if (cycleStart >= 0) {
        repairedIds.add(path.slice(cycleStart).reduce((smallest, id) => (id < smallest ? id : smallest)));
      }
    }
    return repairedIds;
  }

  private rebuildChildIds(parentId: string, addedIds: string[]): void {
    const children: Topic[] = [];
    for (const topicId of [...this.getChildIds(parentId), ...addedIds]) {
      const topic = this.getLiveTopic(topicId);
      if (topic && this.getParentId(topicId) === parentId) children.push(topic);
    }
    if (children.length === 0) {
      this.childIdsByParentId.delete(parentId);
      return;
    }
    const sortedIds = children.sort(compareSiblings).map((topic) => topic.id);
    this.childIdsByParentId.set(parentId, sortedIds);
  }
}
