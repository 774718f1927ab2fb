import { z } from 'zod';

import { calendarDateSchema } from './dueDates';
import {
  ATTACHMENT_STATUSES,
  RECORD_DEFAULTS,
  TEXT_FIELDS,
  type Entity,
  type RecordFields,
  type RecordTypes,
} from './records';
import { TASK_PRIORITIES } from './taskPriority';

const { topics, tasks, attachments, recovered } = RECORD_DEFAULTS;

const stringField = z.string().catch('');
const nullableStringField = z.string().nullable().catch(null);
const colorField = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i)
  .nullable()
  .catch(null);
const numberField = z.number().catch(0);
const booleanField = z.boolean().catch(false);
// Empty lists share one array, which saves memory on large maps.
const stringListField = z
  .array(z.unknown())
  .transform((values) =>
    values.length === 0 ? topics.links : values.filter((value) => typeof value === 'string'),
  )
  .catch(topics.links);

const RECORD_SCHEMAS: { [E in Entity]: z.ZodType<RecordFields<E>> } = {
  topics: z.object({
    parentId: nullableStringField,
    order: numberField,
    text: stringField,
    x: numberField,
    y: numberField,
    collapsed: booleanField,
    icon: nullableStringField,
    fillColor: colorField,
    textColor: colorField,
    shape: nullableStringField,
    side: z.enum(['left', 'right']).nullable().catch(null),
    note: stringField,
    links: stringListField,
    attachmentIds: stringListField,
    slideOrder: z.number().nullable().catch(null),
    deleted: booleanField,
  }),
  tasks: z.object({
    topicId: stringField,
    done: booleanField,
    dueDate: calendarDateSchema.nullable().catch(null),
    assigneeId: nullableStringField,
    priority: z.literal(TASK_PRIORITIES).catch(tasks.priority),
    deleted: booleanField,
  }),
  attachments: z.object({
    topicId: stringField,
    fileName: stringField,
    mime: z.string().catch(attachments.mime),
    sizeBytes: numberField,
    storagePath: stringField,
    status: z.enum(ATTACHMENT_STATUSES).catch(attachments.status),
    uploaderId: stringField,
    deleted: booleanField,
  }),
  connections: z.object({
    fromTopicId: stringField,
    toTopicId: stringField,
    label: stringField,
    deleted: booleanField,
  }),
  recovered: z.object({
    topicId: stringField,
    field: z.enum(TEXT_FIELDS).catch(recovered.field),
    value: stringField,
    deleted: booleanField,
  }),
};

/** Reads a Firestore document. Unknown fields are ignored; a missing or malformed field takes its default. */
export function parseRecord<E extends Entity>(entity: E, id: string, data: object): RecordTypes[E] {
  return { id, ...RECORD_SCHEMAS[entity].parse(data) } as RecordTypes[E];
}
