import { LIMITS } from '@/constants/limits';
import { buildDocument } from '@/src/lib/model/commands/populateMap';
import { canEditContent } from '@/src/lib/model/mapInfo';
import { mapInfoSchema } from '@/src/lib/model/mapInfoSchema';
import { applyPatch } from '@/src/lib/model/patch';
import { ENTITIES } from '@/src/lib/model/records';
import { getTargetKey } from '@/src/lib/sync/queue/pendingOp';
import { ServerError } from '@/src/lib/sync/syncServer';

import { VirtualClock, waitForDelay } from './clocks';

const TRANSACTION_DURATION_MS = 5;

function refuseRequest(reason: string): never {
  throw new ServerError('refused', reason);
}

function comparePositions(first, second) {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  return second.id !== undefined && first.id > second.id ? 1 : -1;
}

/** The checks of firestore.rules on a commit without reads. */
function meetsPreconditions(snapshot, assumedSnapshot) {
  if (!assumedSnapshot || snapshot.cursor > assumedSnapshot.cursor) return false;
  return [...assumedSnapshot.records].every(([key, { text }]) => {
    const topic = snapshot.records.get(key);
    return topic?.text === text && !topic.deleted;
  });
}

/** Firestore and the callables in memory: optimistic transactions, listeners, roles and the text limit. */
export class MemoryBackend {
  readonly clock = new VirtualClock();
  /** Documents that queries and record listeners have delivered. */
  recordReadCount = 0;
  commitCount = 0;
  mapLimit = Infinity;
  maxCommitWrites = 500;
  notifiesListeners = true;
  /** How long before its commit a write is stamped. */
  getStampAgeMs = () => 0;

  private readonly maps = new Map();
  private readonly cursors = new Map<string, number>();
  private readonly listeners = new Set<() => void>();

  get listenerCount() {
    return this.listeners.size;
  }

  async createUser(name: string) {
    return name;
  }

  async seedMap(ownerId: string, content, generateId, mapId = `map${this.maps.size + 1}`) {
    const document = buildDocument(content, generateId);
    const updatedAt = this.clock.now();
    const listEntries = (entity) =>
      [...document.getRecords(entity)].map((record) => [record.id, { id: record.id, record, updatedAt }]);
    this.maps.set(mapId, {
      info: mapInfoSchema.parse({
        id: mapId,
        ownerId,
        roles: { [ownerId]: 'owner' },
        title: content.topics[0].text,
        version: 1,
        updatedAt,
      }),
      roles: new Map([[ownerId, 'owner']]),
      collections: Object.fromEntries(ENTITIES.map((entity) => [entity, new Map(listEntries(entity))])),
    });
    this.notifyListeners();
    return mapId;
  }

  async setRole(mapId: string, userId: string, role) {
    this.maps.get(mapId).roles.set(userId, role);
    this.notifyListeners();
  }

  async readMap(mapId: string) {
    return this.maps.get(mapId)?.info;
  }

  async readRecords(mapId: string, entity: string) {
    return [...this.maps.get(mapId).collections[entity].values()].map(({ record }) => record);
  }

  /** Hard-deletes a topic, as the purge job does. No listener reports that. */
  purgeTopic(mapId: string, topicId: string) {
    this.maps.get(mapId).collections.topics.delete(topicId);
  }

  async connectUser(userId: string) {
    return {
      createMap: (mapId, title) => this.createMap(userId, mapId, title),
      touchMap: async (mapId, thumbnail) => {
        const map = this.requireMap(userId, mapId);
        map.info = { ...map.info, thumbnail: thumbnail ?? map.info.thumbnail, version: map.info.version + 1 };
        this.notifyListeners();
      },
      commit: (request) => this.commit(userId, request),
      fetchTime: async () => this.clock.now(),
      fetchRole: async (mapId) => this.getRole(userId, mapId),
      fetchTopic: async (mapId, topicId) =>
        this.requireMap(userId, mapId).collections.topics.get(topicId)?.record,
      fetchRecords: async (query) => this.buildPage(query, this.runQuery(userId, query)),
      watchRole: (mapId, observer) => this.watchValue(() => this.getRole(userId, mapId), observer),
      watchMap: (mapId, observer) => this.watchValue(() => this.requireMap(userId, mapId).info, observer),
      watchRecords: (query, observer) => this.watchRecords(userId, query, observer),
    };
  }

  private getRole(userId: string, mapId: string) {
    return this.maps.get(mapId)?.roles.get(userId) ?? null;
  }

  private requireMap(userId: string, mapId: string) {
    return this.getRole(userId, mapId)
      ? this.maps.get(mapId)
      : refuseRequest(`userId=${userId} is not a member`);
  }

  private async createMap(userId: string, mapId: string, title: string) {
    if (this.maps.has(mapId)) return;
    const ownedCount = [...this.maps.values()].filter(({ info }) => info.ownerId === userId).length;
    if (ownedCount >= this.mapLimit) throw new ServerError('map-limit', `ownedCount=${ownedCount}`);
    await this.seedMap(userId, { topics: [{ text: title, depth: 0 }], connections: [] }, undefined, mapId);
  }

  private async commit(userId: string, { mapId, queueId, recordsToRead, assumedSnapshot, createPlan }) {
    const map = this.requireMap(userId, mapId);
    const readEntry = ({ entity, id }) => map.collections[entity].get(id);
    const cursor = this.cursors.get(queueId);
    const reads = recordsToRead.map((target) => ({ target, entry: readEntry(target) }));
    const records = new Map(
      reads.flatMap(({ target, entry }) => (entry ? [[getTargetKey(target), entry.record]] : [])),
    );
    const snapshot = { cursor: cursor ?? 0, records };
    const plan = createPlan(meetsPreconditions(snapshot, assumedSnapshot) ? assumedSnapshot : snapshot);

    await waitForDelay(this.clock, TRANSACTION_DURATION_MS);
    if (
      this.cursors.get(queueId) !== cursor ||
      reads.some(({ target, entry }) => readEntry(target) !== entry)
    ) {
      throw new ServerError('transient', 'A document changed during the transaction');
    }
    if (plan.writes.length > 0) {
      this.validateWrites(map, this.getRole(userId, mapId), plan.writes);
      this.cursors.set(queueId, plan.cursor);
      this.applyWrites(map, plan.writes);
    }
    return plan;
  }

  private validateWrites(map, role, writes) {
    if (!canEditContent(role)) refuseRequest(`role=${role} cannot write`);
    if (writes.length > this.maxCommitWrites)
      refuseRequest(`writes.length=${writes.length} exceeds the limit`);
    for (const { op, entity, id, fields } of writes) {
      if (entity === 'map' ? role !== 'owner' : op === 'update' && !map.collections[entity].has(id)) {
        refuseRequest(`role=${role} cannot update ${entity}/${id}`);
      }
      if (fields.text?.length > LIMITS.topicTextLength) refuseRequest(`The text of topics/${id} is too long`);
    }
  }

  private applyWrites(map, writes) {
    const updatedAt = this.clock.now() - this.getStampAgeMs();
    for (const write of writes) {
      const { entity, id } = write;
      const collection = map.collections[entity];
      if (entity === 'map') map.info = { ...map.info, ...write.fields };
      else collection.set(id, { id, updatedAt, record: applyPatch(collection.get(id)?.record, write) });
    }
    this.commitCount += 1;
    this.notifyListeners();
  }

  private runQuery(userId: string, { mapId, entity, after, limit }) {
    const { collections } = this.requireMap(userId, mapId);
    if (entity === 'recovered' && !canEditContent(this.getRole(userId, mapId)))
      refuseRequest('Viewers cannot read recovered');
    return [...collections[entity].values()]
      .filter((entry) => comparePositions(entry, after) > 0)
      .sort(comparePositions)
      .slice(0, limit);
  }

  private watchRecords(userId: string, query, observer) {
    let deliveredEntries = new Set();
    let page;
    const readPage = () => {
      const entries = this.runQuery(userId, query);
      const changedEntries = entries.filter((entry) => !deliveredEntries.has(entry));
      if (page && changedEntries.length === 0) return page;
      deliveredEntries = new Set(entries);
      page = this.buildPage(query, entries, changedEntries);
      return page;
    };
    return this.watchValue(readPage, observer);
  }

  private watchValue(readValue, observer) {
    let previousValue;
    const listener = () => {
      try {
        const value = readValue();
        if (value !== previousValue) observer.next(value);
        previousValue = value;
      } catch (error) {
        this.listeners.delete(listener);
        observer.error(error);
      }
    };
    this.listeners.add(listener);
    listener();
    return () => this.listeners.delete(listener);
  }

  private notifyListeners() {
    if (this.notifiesListeners) this.listeners.forEach((listener) => listener());
  }

  private buildPage(query, entries, deliveredEntries = entries) {
    const { updatedAt, id } = entries.at(-1) ?? query.after;
    this.recordReadCount += deliveredEntries.length;
    return {
      records: deliveredEntries.map(({ record }) => record),
      commitTimes: new Set(deliveredEntries.map((entry) => entry.updatedAt)),
      end: { updatedAt, id },
      isFull: entries.length >= query.limit,
    };
  }
}
