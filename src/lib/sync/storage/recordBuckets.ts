import { ENTITIES, type Entity, type MapRecord } from '@/src/lib/model/records';

import { TARGET_ROW_LENGTH } from './storedFormats';

/** A fixed capacity, unlike a fixed bucket count, makes saving an edit cost the same at any map size. */
const BUCKET_CAPACITY = 128;

/** The records that are stored in one row. */
interface Bucket {
  index: number;
  entity: Entity;
  records: MapRecord[];
  /** Length of the long text fields at the time their records were added. */
  textLength: number;
}

function getTextLength(record: MapRecord): number {
  if ('value' in record) return record.value.length;
  return 'note' in record ? record.note.length + record.links.join('').length : 0;
}

/** A map's records, grouped into buckets, with tracking of the buckets that changed. */
export class RecordBuckets {
  private buckets: Bucket[] = [];
  private readonly changedBuckets = new Set<Bucket>();
  private readonly lastBucketByEntity = new Map<Entity, Bucket>();
  private readonly bucketByRecordId: Record<Entity, Map<string, Bucket>> = {
    topics: new Map(),
    tasks: new Map(),
    attachments: new Map(),
    connections: new Map(),
    recovered: new Map(),
  };

  get bucketCount(): number {
    return this.buckets.length;
  }

  getRecord(entity: Entity, id: string): MapRecord | undefined {
    return this.bucketByRecordId[entity].get(id)?.records.find((record) => record.id === id);
  }

  getRecords(entity: Entity): MapRecord[] {
    return this.buckets.flatMap((bucket) => (bucket.entity === entity ? bucket.records : []));
  }

  setRecord(entity: Entity, record: MapRecord): void {
    let bucket = this.bucketByRecordId[entity].get(record.id);
    if (bucket) {
      bucket.records[bucket.records.findIndex(({ id }) => id === record.id)] = record;
    } else {
      bucket = this.findBucketWithCapacity(entity) ?? this.addBucket(entity, []);
      bucket.records.push(record);
      this.indexRecord(bucket, record);
    }
    this.changedBuckets.add(bucket);
  }

  removeRecord(entity: Entity, id: string): void {
    const bucket = this.bucketByRecordId[entity].get(id);
    if (!bucket) return;
    bucket.records = bucket.records.filter((record) => record.id !== id);
    this.bucketByRecordId[entity].delete(id);
    this.changedBuckets.add(bucket);
  }

  /** Appends a bucket without marking it as changed. */
  addBucket(entity: Entity, records: MapRecord[]): Bucket {
    const bucket = { index: this.buckets.length, entity, records, textLength: 0 };
    this.buckets.push(bucket);
    this.lastBucketByEntity.set(entity, bucket);
    records.forEach((record) => this.indexRecord(bucket, record));
    return bucket;
  }

  takeChangedBuckets(): Bucket[] {
    const buckets = [...this.changedBuckets];
    this.changedBuckets.clear();
    return buckets;
  }

  /** Regroups all records by their current size, which marks every bucket as changed. */
  reassignRecords(): void {
    const previousBuckets = this.buckets;
    this.buckets = [];
    this.changedBuckets.clear();
    this.lastBucketByEntity.clear();
    ENTITIES.forEach((entity) => this.bucketByRecordId[entity].clear());
    for (const { entity, records } of previousBuckets) {
      records.forEach((record) => this.setRecord(entity, record));
    }
  }

  private findBucketWithCapacity(entity: Entity): Bucket | undefined {
    const bucket = this.lastBucketByEntity.get(entity);
    const hasCapacity =
      bucket && bucket.records.length < BUCKET_CAPACITY && bucket.textLength < TARGET_ROW_LENGTH;
    return hasCapacity ? bucket : undefined;
  }

  private indexRecord(bucket: Bucket, record: MapRecord): void {
    this.bucketByRecordId[bucket.entity].set(record.id, bucket);
    bucket.textLength += getTextLength(record);
  }
}
