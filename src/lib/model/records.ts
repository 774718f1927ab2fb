export const ROOT_TOPIC_ID = 'root';

export const TOPIC_SHAPES = ['rounded', 'rectangle', 'line'] as const;
export type TopicShape = (typeof TOPIC_SHAPES)[number];

export type BranchSide = 'left' | 'right';

export interface Topic {
  id: string;
  /** Null only for the root topic. */
  parentId: string | null;
  /** Siblings sort by (order, id). */
  order: number;
  text: string;
  /** Offset from the parent's centre to this topic's centre. (0, 0) selects automatic layout. */
  x: number;
  y: number;
  collapsed: boolean;
  icon: string | null;
  /** "#RRGGBB". A null colour or shape inherits from the theme. */
  fillColor: string | null;
  textColor: string | null;
  /** A TopicShape, or a value from another client, which is preserved and drawn as the default. */
  shape: string | null;
  /** Read only on children of the root topic. */
  side: BranchSide | null;
  /** Untrusted HTML. */
  note: string;
  links: readonly string[];
  /** Lets firestore.rules enforce the files-per-topic limit. */
  attachmentIds: readonly string[];
  slideOrder: number | null;
  deleted: boolean;
}

/** 1 is High, 2 Normal, 3 Low. */
export type TaskPriority = 1 | 2 | 3;

export interface Task {
  /** Equal to topicId: a topic has at most one task. */
  id: string;
  topicId: string;
  done: boolean;
  /** Calendar date, "YYYY-MM-DD". */
  dueDate: string | null;
  assigneeId: string | null;
  priority: TaskPriority;
  deleted: boolean;
}

export const ATTACHMENT_STATUSES = ['pending', 'uploading', 'ready', 'failed'] as const;
export type AttachmentStatus = (typeof ATTACHMENT_STATUSES)[number];

export interface Attachment {
  id: string;
  topicId: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
  storagePath: string;
  status: AttachmentStatus;
  uploaderId: string;
  deleted: boolean;
}

export interface Connection {
  id: string;
  fromTopicId: string;
  toTopicId: string;
  label: string;
  deleted: boolean;
}

/** Topic fields whose overwritten value is kept when two edits conflict. */
export const TEXT_FIELDS = ['text', 'note'] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

/** A value of a text field that a write replaced without its author having seen it. */
export interface RecoveredText {
  id: string;
  topicId: string;
  field: TextField;
  value: string;
  deleted: boolean;
}

/** Keys are the names of the Firestore subcollections of maps/{mapId}. */
export interface RecordTypes {
  topics: Topic;
  tasks: Task;
  attachments: Attachment;
  connections: Connection;
  recovered: RecoveredText;
}

export type Entity = keyof RecordTypes;
export const ENTITIES: readonly Entity[] = ['topics', 'tasks', 'attachments', 'connections', 'recovered'];

export type MapRecord = RecordTypes[Entity];
export type RecordFields<E extends Entity> = Omit<RecordTypes[E], 'id'>;

export const RECORD_DEFAULTS: { readonly [E in Entity]: RecordFields<E> } = {
  topics: {
    parentId: null,
    order: 0,
    text: '',
    x: 0,
    y: 0,
    collapsed: false,
    icon: null,
    fillColor: null,
    textColor: null,
    shape: null,
    side: null,
    note: '',
    links: [],
    attachmentIds: [],
    slideOrder: null,
    deleted: false,
  },
  tasks: { topicId: '', done: false, dueDate: null, assigneeId: null, priority: 2, deleted: false },
  attachments: {
    topicId: '',
    fileName: '',
    mime: 'application/octet-stream',
    sizeBytes: 0,
    storagePath: '',
    status: 'pending',
    uploaderId: '',
    deleted: false,
  },
  connections: { fromTopicId: '', toTopicId: '', label: '', deleted: false },
  recovered: { topicId: '', field: 'text', value: '', deleted: false },
};

/** Unique among the records of one map. */
export function getRecordKey(entity: Entity, id: string): string {
  return `${entity}/${id}`;
}

/** Both directions of a pair share one id, which makes a duplicate connection impossible to store. */
export function getConnectionId(firstTopicId: string, secondTopicId: string): string {
  return [firstTopicId, secondTopicId].sort().join('_');
}

/** Derived from ids alone, so neither a file name nor another map's path can end up in it. */
export function getAttachmentPath(mapId: string, attachmentId: string): string {
  return `maps/${mapId}/attachments/${attachmentId}`;
}

/** The topics that a record belongs to. A topic refers to itself. */
export function getReferencedTopicIds(record: MapRecord): string[] {
  if ('fromTopicId' in record) return [record.fromTopicId, record.toTopicId];
  return ['topicId' in record ? record.topicId : record.id];
}
