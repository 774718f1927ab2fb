import { deleteField, Timestamp } from 'firebase/firestore';

import { LIMITS } from '@/constants/limits';
import { ATTACHMENT_STATUSES, getAttachmentPath } from '@/src/lib/model/records';

import {
  buildAttachment,
  buildConnection,
  buildCursor,
  buildPresence,
  buildRecoveredText,
  buildTask,
  buildTopic,
  createList,
  MAP,
  MAP_ID,
} from './support/documents';

const createText = (length) => 'x'.repeat(length);
const createLink = (length) => 'https://example.com/'.padEnd(length, 'x');
const createLinks = (count) => createList(count, 'https://example.com/');

const ABSENT = deleteField();
const FUTURE = Timestamp.fromDate(new Date('2100-01-01'));
const NON_FINITE = [NaN, Infinity, -Infinity];

const limitText = (maxLength) => ({
  valid: ['', createText(maxLength)],
  invalid: [createText(maxLength + 1), 7, null],
});
const requireText = (maxLength) => ({
  valid: ['x', createText(maxLength)],
  invalid: ['', '  ', createText(maxLength + 1), null, ABSENT],
});
const refuseValues = (...invalid) => ({ valid: [], invalid });

const OFFSET = {
  valid: [-LIMITS.topicOffset, 0.5, LIMITS.topicOffset],
  invalid: [-LIMITS.topicOffset - 1, LIMITS.topicOffset + 1, ...NON_FINITE, '1'],
};
const COLOR = { valid: ['#00ff85', '#00FF85', null], invalid: ['green', '#00FF8', '#00FF85;', 7] };
const STYLE_NAME = {
  valid: ['only-another-client-knows', createText(100), null],
  invalid: [createText(101), 7],
};
const BOOLEAN = { valid: [true, false], invalid: ['true', null] };

const RECORD_FIELDS = {
  updatedBy: refuseValues('owner', null, ABSENT),
  updatedAt: refuseValues(FUTURE, Timestamp.fromMillis(0), ABSENT),
  mapId: refuseValues('other', ABSENT),
  deleted: { valid: [true, false], invalid: ['true', null, ABSENT] },
  unknownField: refuseValues('x'),
};

const TOPIC_FIELDS = {
  ...RECORD_FIELDS,
  text: {
    valid: [
      '',
      createText(LIMITS.topicTextLength),
      '界'.repeat(LIMITS.topicTextLength),
      '😀'.repeat(LIMITS.topicTextLength / 2),
    ],
    invalid: [
      createText(LIMITS.topicTextLength + 1),
      '😀'.repeat(LIMITS.topicTextLength / 2 + 1),
      7,
      null,
      ABSENT,
    ],
  },
  note: limitText(LIMITS.noteLength),
  parentId: { valid: ['a', 'notSyncedYet'], invalid: [null, '', 'a/b', createText(129), 7, ABSENT] },
  order: { valid: [-1.5, Number.MAX_SAFE_INTEGER], invalid: [...NON_FINITE, '1', null, ABSENT] },
  x: OFFSET,
  y: OFFSET,
  side: { valid: ['left', 'right', null], invalid: ['up'] },
  collapsed: BOOLEAN,
  slideOrder: { valid: [0, 12, null], invalid: [1.5, NaN, '1'] },
  icon: STYLE_NAME,
  shape: STYLE_NAME,
  fillColor: COLOR,
  textColor: COLOR,
  links: {
    valid: [
      createLinks(LIMITS.linksPerTopic),
      [createLink(LIMITS.linkLength)],
      ['HTTP://example.com/?a=1&b=2#c', 'https://例え.jp/道', 'mailto:a@example.com', 'tel:+15550100'],
    ],
    invalid: [
      createLinks(LIMITS.linksPerTopic + 1),
      [createLink(LIMITS.linkLength + 1)],
      ...createLinks(LIMITS.linksPerTopic).map((_link, index) => [
        ...createLinks(index),
        'javascript:void(0)',
      ]),
      ['data:text/html,https://example.com'],
      ['file:///notes.txt'],
      ['https://example.com\nx'],
      ['example.com'],
      [7],
      'https://example.com',
    ],
  },
  attachmentIds: {
    valid: [createList(LIMITS.filesPerTopic, 'file')],
    invalid: [
      createList(LIMITS.filesPerTopic + 1, 'file'),
      [createText(129)],
      ['a/b'],
      [{ id: 'file' }],
      [7],
      'file',
    ],
  },
};

const TASK_FIELDS = {
  ...RECORD_FIELDS,
  topicId: refuseValues('root', ABSENT),
  done: BOOLEAN,
  priority: { valid: [1, 2, 3], invalid: [0, 4, 1.5, '1', null] },
  dueDate: {
    valid: ['1999-12-31', null],
    invalid: ['2027-13-01', '2027-01-32', '2027-1-1', 'today', FUTURE],
  },
  assigneeId: {
    valid: ['owner', 'editor', null],
    invalid: ['viewer', 'invited', 'removed', 'stranger', '', 7],
  },
};

const CONNECTION_FIELDS = {
  ...RECORD_FIELDS,
  label: limitText(LIMITS.connectionLabelLength),
  fromTopicId: refuseValues('full', null, ABSENT),
  toTopicId: refuseValues('full', null, ABSENT),
};

/** Each value is written to `path` by `actor`, together with `baseFields`, which make the write otherwise valid. */
export const FIELD_TABLE = [
  {
    actor: 'owner',
    path: 'users/owner',
    fields: {
      displayName: requireText(LIMITS.displayNameLength),
      email: refuseValues('invited@example.com'),
      plan: refuseValues('pro', 'trial'),
      trialEndsAt: refuseValues(FUTURE, ABSENT),
      periodEnd: refuseValues(FUTURE),
      createdAt: refuseValues(FUTURE),
      deleteAt: refuseValues(FUTURE),
    },
  },
  {
    actor: 'owner',
    path: 'users/owner/cursors/queue',
    baseFields: buildCursor(2),
    fields: {
      sequence: { valid: [0, 7], invalid: [1.5, '1'] },
      // The stored sequence is 1.
      expectedMaxSequence: { valid: [1, 7], invalid: [0, 1.5, '1', null] },
      updatedAt: refuseValues(FUTURE),
      unknownField: refuseValues('x'),
    },
  },
  {
    actor: 'owner',
    path: MAP,
    fields: {
      title: requireText(LIMITS.titleLength),
      themeId: requireText(100),
      ownerId: refuseValues('editor'),
      memberIds: refuseValues(['owner', 'stranger']),
      roles: refuseValues({ viewer: 'editor' }),
      isPublished: refuseValues(false),
      publicSlug: refuseValues('ChosenSlug'),
      deleted: refuseValues(true),
      thumbnail: refuseValues('x'),
      version: refuseValues(2),
    },
  },
  { actor: 'editor', path: `${MAP}/topics/new`, baseFields: buildTopic(), fields: TOPIC_FIELDS },
  { actor: 'editor', path: `${MAP}/topics/b`, fields: TOPIC_FIELDS },
  { actor: 'editor', path: `${MAP}/tasks/b`, baseFields: buildTask('b'), fields: TASK_FIELDS },
  { actor: 'editor', path: `${MAP}/tasks/a`, fields: TASK_FIELDS },
  {
    actor: 'editor',
    path: `${MAP}/connections/b_root`,
    baseFields: buildConnection('b', 'root'),
    fields: CONNECTION_FIELDS,
  },
  { actor: 'editor', path: `${MAP}/connections/a_b`, fields: CONNECTION_FIELDS },
  {
    actor: 'editor',
    path: `${MAP}/attachments/new`,
    baseFields: buildAttachment('new'),
    fields: {
      ...RECORD_FIELDS,
      sizeBytes: { valid: [0, LIMITS.fileSizeBytes], invalid: [LIMITS.fileSizeBytes + 1, -1, 1.5, NaN, '1'] },
      fileName: limitText(255),
      mime: limitText(255),
      status: { valid: [...ATTACHMENT_STATUSES], invalid: ['done', ABSENT] },
      storagePath: refuseValues(
        getAttachmentPath('other', 'new'),
        getAttachmentPath(MAP_ID, 'file'),
        `${getAttachmentPath(MAP_ID, 'new')}/../file`,
      ),
      uploaderId: refuseValues('owner'),
      topicId: refuseValues('b', 'missing'),
    },
  },
  {
    actor: 'editor',
    path: `${MAP}/attachments/file`,
    fields: {
      ...RECORD_FIELDS,
      status: { valid: [...ATTACHMENT_STATUSES], invalid: ['done'] },
      storagePath: refuseValues(getAttachmentPath('other', 'file')),
      uploaderId: refuseValues('owner'),
      topicId: refuseValues('full'),
      sizeBytes: refuseValues(2),
    },
  },
  {
    actor: 'owner',
    path: `${MAP}/attachments/file`,
    fields: {
      deleted: BOOLEAN,
      status: refuseValues('failed'),
      fileName: refuseValues('other.pdf'),
      uploaderId: refuseValues('owner'),
    },
  },
  {
    actor: 'editor',
    path: `${MAP}/recovered/new`,
    baseFields: buildRecoveredText(),
    fields: {
      ...RECORD_FIELDS,
      value: limitText(LIMITS.noteLength),
      field: { valid: ['text', 'note'], invalid: ['links'] },
      topicId: refuseValues('', 7),
    },
  },
  {
    actor: 'editor',
    path: `${MAP}/recovered/text`,
    fields: { ...RECORD_FIELDS, value: refuseValues('Rewritten'), topicId: refuseValues('b') },
  },
  {
    actor: 'viewer',
    path: `${MAP}/presence/viewer`,
    baseFields: buildPresence('viewer'),
    fields: {
      selectedTopicId: { valid: ['a', null], invalid: [createText(129), 7] },
      lastSeen: refuseValues(FUTURE, ABSENT),
      userId: refuseValues('editor'),
      mapId: refuseValues('other'),
      unknownField: refuseValues('x'),
    },
  },
];
