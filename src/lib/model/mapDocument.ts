import { ChangeEmitter } from './changeEmitter';
import { applyPatch, type Patch } from './patch';
import {
  getRecordKey,
  getReferencedTopicIds,
  ROOT_TOPIC_ID,
  type Attachment,
  type BranchSide,
  type Connection,
  type Entity,
  type MapRecord,
  type RecordTypes,
  type RecoveredText,
  type Task,
  type Topic,
} from './records';
import { TopicTree } from './topicTree';

/** An undefined `record` removes the record. */
export interface RecordUpdate {
  entity: Entity;
  id: string;
  record: MapRecord | undefined;
}

export interface DocumentChange {
  /** Topics whose record, task, attachments, connections or recovered texts changed. */
  topicIds: ReadonlySet<string>;
  /** Topics whose list of children changed. */
  parentIds: ReadonlySet<string>;
  entities: ReadonlySet<Entity>;
}

/** Totals over a topic and all its descendants. */
export interface BranchStats {
  topicCount: number;
  taskCount: number;
  doneTaskCount: number;
}

type IndexedEntity = 'attachments' | 'connections' | 'recovered';

function isLive(record: MapRecord | undefined): boolean {
  return record !== undefined && !record.deleted;
}

/**
 * The content of one map. The container is mutable, so that an edit costs the same at any map size;
 * records and child lists are immutable, so that identity comparison detects a change.
 * Except for getRecord and getRecords, getters return only live records of live topics.
 */
export class MapDocument {
  /** Increases with every change. */
  revision = 0;
  topicCount = 0;
  /** True until a first load has delivered every topic. */
  isPartial = false;

  private readonly records: { [E in Entity]: Map<string, RecordTypes[E]> } = {
    topics: new Map(),
    tasks: new Map(),
    attachments: new Map(),
    connections: new Map(),
    recovered: new Map(),
  };
  private readonly recordIdsByTopicId: Record<IndexedEntity, Map<string, Set<string>>> = {
    attachments: new Map(),
    connections: new Map(),
    recovered: new Map(),
  };
  private readonly tree = new TopicTree();
  private readonly branchStatsCache = new Map<string, BranchStats>();
  private readonly changes = new ChangeEmitter<DocumentChange>();

  getRecord<E extends Entity>(entity: E, id: string): RecordTypes[E] | undefined {
    return this.records[entity].get(id);
  }

  getRecords<E extends Entity>(entity: E): IterableIterator<RecordTypes[E]> {
    return this.records[entity].values();
  }

  /** Includes deleted records. */
  countRecords(entity: Entity): number {
    return this.records[entity].size;
  }

  getTopic(topicId: string): Topic | undefined {
    const topic = this.records.topics.get(topicId);
    return isLive(topic) ? topic : undefined;
  }

  /** The parent after tree repair, which can differ from `topic.parentId`. */
  getParentId(topicId: string): string | null {
    return this.tree.getParentId(topicId);
  }

  getChildIds(topicId: string): readonly string[] {
    return this.tree.getChildIds(topicId);
  }

  getSiblingIndex(topicId: string): number {
    return this.tree.getSiblingIndex(topicId);
  }

  isRepaired(topicId: string): boolean {
    return !this.isPartial && this.tree.isRepaired(topicId);
  }

  /** Ordered from the parent to the root. */
  getAncestorIds(topicId: string): string[] {
    const ancestorIds: string[] = [];
    for (let id = this.getParentId(topicId); id !== null; id = this.getParentId(id)) ancestorIds.push(id);
    return ancestorIds;
  }

  /** Visits a topic and its descendants in depth-first pre-order. Returning false skips the descendants. */
  walkBranch(topicId: string, visit: (topic: Topic, depth: number) => boolean | void): void {
    const stack = [{ id: topicId, depth: 0 }];
    for (let entry = stack.pop(); entry; entry = stack.pop()) {
      const topic = this.getTopic(entry.id);
      if (!topic || visit(topic, entry.depth) === false) continue;
      const depth = entry.depth + 1;
      [...this.getChildIds(topic.id)].reverse().forEach((id) => stack.push({ id, depth }));
    }
  }

  /** The side of a child of the root. Without a stored side it follows from the id, so it never flips. */
  getBranchSide(mainTopicId: string): BranchSide {
    const storedSide = this.getTopic(mainTopicId)?.side;
    return storedSide ?? (mainTopicId.charCodeAt(mainTopicId.length - 1) % 2 === 0 ? 'right' : 'left');
  }

  getBranchStats(topicId: string): BranchStats {
    const cached = this.branchStatsCache.get(topicId);
    if (cached) return cached;
    const task = this.getTask(topicId);
    const stats = { topicCount: 1, taskCount: task ? 1 : 0, doneTaskCount: task?.done ? 1 : 0 };
    const childIds = this.getChildIds(topicId);
    for (const childId of childIds) {
      const childStats = this.getBranchStats(childId);
      stats.topicCount += childStats.topicCount;
      stats.taskCount += childStats.taskCount;
      stats.doneTaskCount += childStats.doneTaskCount;
    }
    if (childIds.length > 0) this.branchStatsCache.set(topicId, stats);
    return stats;
  }

  getTask(topicId: string): Task | undefined {
    const task = this.records.tasks.get(topicId);
    return task && this.isVisible(task) ? task : undefined;
  }

  /** In the order they were attached. */
  getAttachments(topicId: string): Attachment[] {
    const attachmentIds = this.getTopic(topicId)?.attachmentIds ?? [];
    return this.getIndexedRecords('attachments', topicId).sort(
      (first, second) => attachmentIds.indexOf(first.id) - attachmentIds.indexOf(second.id),
    );
  }

  getRecoveredTexts(topicId: string): RecoveredText[] {
    return this.getIndexedRecords('recovered', topicId);
  }

  getTopicConnections(topicId: string): Connection[] {
    return this.getIndexedRecords('connections', topicId);
  }

  getConnection(connectionId: string): Connection | undefined {
    const connection = this.records.connections.get(connectionId);
    return connection && this.isVisible(connection) ? connection : undefined;
  }

  getConnections(): Connection[] {
    return [...this.records.connections.values()].filter((connection) => this.isVisible(connection));
  }

  readonly subscribe = this.changes.subscribe;

  /** While a first load is in progress, topics whose parent has not arrived are hidden, not repaired. */
  setPartial(isPartial: boolean): void {
    if (this.isPartial === isPartial) return;
    this.isPartial = isPartial;
    this.setRecords([{ entity: 'topics', id: ROOT_TOPIC_ID, record: this.getTopic(ROOT_TOPIC_ID) }]);
  }

  applyPatches(patches: readonly Patch[]): void {
    const updates = new Map<string, RecordUpdate>();
    for (const patch of patches) {
      const { entity, id } = patch;
      const key = getRecordKey(entity, id);
      const record = applyPatch(updates.get(key)?.record ?? this.getRecord(entity, id), patch);
      updates.set(key, { entity, id, record });
    }
    this.setRecords([...updates.values()]);
  }

  /** Stores the records and notifies subscribers once. Of several updates to one record, the last wins. */
  setRecords(updates: readonly RecordUpdate[]): void {
    if (updates.length === 0) return;
    const topicIds = new Set<string>();
    const movedTopics: Topic[] = [];
    const removedTopicIds: string[] = [];
    const entities = new Set<Entity>();
    for (const { entity, id, record } of updates) {
      const records: Map<string, MapRecord> = this.records[entity];
      const previous = records.get(id);
      if (record) records.set(id, record);
      else records.delete(id);
      entities.add(entity);

      if (entity === 'topics') {
        topicIds.add(id);
        this.topicCount += Number(isLive(record)) - Number(isLive(previous));
        if (!isLive(record)) removedTopicIds.push(id);
        else if (hasTopicMoved(previous as Topic | undefined, record as Topic))
          movedTopics.push(record as Topic);
      } else if (entity === 'tasks') {
        topicIds.add(id);
      } else {
        this.indexRecord(entity, id, previous, record).forEach((topicId) => topicIds.add(topicId));
      }
    }
    const stillRemovedIds = removedTopicIds.filter((topicId) => !this.getTopic(topicId));
    const parentIds = this.tree.updateTopics(movedTopics, stillRemovedIds, !this.isPartial);
    if (this.branchStatsCache.size > 0) this.invalidateBranchStats([...topicIds, ...parentIds]);
    this.revision += 1;
    this.changes.emit({ topicIds, parentIds, entities });
  }

  private isVisible(record: MapRecord): boolean {
    return !record.deleted && getReferencedTopicIds(record).every((topicId) => this.getTopic(topicId));
  }

  private getIndexedRecords<E extends IndexedEntity>(entity: E, topicId: string): RecordTypes[E][] {
    const records: RecordTypes[E][] = [];
    for (const id of this.recordIdsByTopicId[entity].get(topicId) ?? []) {
      const record = this.getRecord(entity, id);
      if (record && this.isVisible(record)) records.push(record);
    }
    return records;
  }

  /** Returns the ids of the topics that either version of the record refers to. */
  private indexRecord(entity: IndexedEntity, id: string, previous?: MapRecord, next?: MapRecord): string[] {
    const index = this.recordIdsByTopicId[entity];
    const previousTopicIds = previous ? getReferencedTopicIds(previous) : [];
    const nextTopicIds = next ? getReferencedTopicIds(next) : [];
    previousTopicIds.forEach((topicId) => index.get(topicId)?.delete(id));
    nextTopicIds.forEach((topicId) => index.set(topicId, (index.get(topicId) ?? new Set<string>()).add(id)));
    return [...previousTopicIds, ...nextTopicIds];
  }

  private invalidateBranchStats(topicIds: string[]): void {
    const visitedIds = new Set<string>();
    for (const topicId of topicIds) {
      for (let id: string | null = topicId; id !== null && !visitedIds.has(id); id = this.getParentId(id)) {
        visitedIds.add(id);
        this.branchStatsCache.delete(id);
      }
    }
  }
}

function hasTopicMoved(previous: Topic | undefined, next: Topic): boolean {
  return (
    !previous || previous.deleted || previous.parentId !== next.parentId || previous.order !== next.order
  );
}
