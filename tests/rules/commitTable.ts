import { createHash } from 'node:crypto';

import { arrayRemove, arrayUnion, deleteField } from 'firebase/firestore';

import { LIMITS } from '@/constants/limits';

import {
  buildAttachment,
  buildConnection,
  buildPresence,
  buildTopic,
  createList,
  FOREIGN_LINKS,
} from './support/documents';

const TOPIC_WITH_EVERY_FIELD = buildTopic({
  icon: 'star',
  shape: 'line',
  side: 'left',
  fillColor: '#000000',
  textColor: '#FFFFFF',
  slideOrder: 1,
  note: '<p>Note</p>',
  links: createList(LIMITS.linksPerTopic, 'https://example.com/'),
  attachmentIds: createList(LIMITS.filesPerTopic, 'file'),
});

function buildGuardedRename(expectedText, preconditionFields = {}) {
  const textHash = createHash('sha256').update(`salt${expectedText}`).digest('hex');
  return { text: 'Renamed', precondition: { salt: 'salt', textHash, ...preconditionFields } };
}

/** Rows are [actor, description, fields by path within the map]. Each row is one commit. */
export const ALLOWED_COMMITS = [
  ['editor', 'rename a topic that has the expected text', { 'topics/a': buildGuardedRename('Idea') }],
  ['editor', 'rename the root', { 'topics/root': { text: 'Goal' } }],
  [
    'editor',
    'create a topic with every field set, within the expression limit',
    { 'topics/new': TOPIC_WITH_EVERY_FIELD },
  ],
  ['editor', 'edit a topic that holds foreign fields and values', { 'topics/foreign': { text: 'Renamed' } }],
  ['editor', 'delete a topic that holds foreign fields and values', { 'topics/foreign': { deleted: true } }],
  [
    'editor',
    'shorten a foreign link list that is over the limit',
    { 'topics/foreign': { links: arrayRemove(FOREIGN_LINKS[0]) } },
  ],
  [
    'editor',
    'add a link beside a foreign one',
    { 'topics/foreignLink': { links: arrayUnion('https://example.com') } },
  ],
  [
    'editor',
    "complete a removed member's task that holds foreign values",
    { 'tasks/foreign': { done: true } },
  ],
  [
    'editor',
    'recreate a deleted connection in the other direction',
    { 'connections/a_root': buildConnection('root', 'a') },
  ],
  [
    'editor',
    'list and create an attachment together',
    {
      'topics/b': { attachmentIds: arrayUnion('added') },
      'attachments/added': buildAttachment('added', { topicId: 'b' }),
    },
  ],
  [
    'owner',
    "delete and unlist another member's attachment together",
    { 'attachments/file': { deleted: true }, 'topics/a': { attachmentIds: arrayRemove('file') } },
  ],
  ['owner', "restore another member's attachment", { 'attachments/deletedWithBranch': { deleted: false } }],
  [
    'editor',
    'unlist an attachment that was never created',
    { 'topics/a': { attachmentIds: arrayRemove('new') } },
  ],
];

export const DENIED_COMMITS = [
  ['editor', 'rename a topic that lacks the expected text', { 'topics/a': buildGuardedRename('Other') }],
  ['viewer', 'rename a topic that has the expected text', { 'topics/a': buildGuardedRename('Idea') }],
  [
    'editor',
    'store another field in a precondition',
    { 'topics/a': buildGuardedRename('Idea', { extra: 'x' }) },
  ],
  ['editor', 'create a topic with a precondition', { 'topics/new': buildTopic(buildGuardedRename('')) }],
  ['viewer', 'raise their own role', { 'members/viewer': { role: 'editor' } }],
  ['editor', 'raise their own role', { 'members/editor': { role: 'owner' } }],
  ['removed', 'reactivate their own membership', { 'members/removed': { status: 'active' } }],
  [
    'invited',
    'create their own membership',
    { 'members/invited': { userId: 'invited', role: 'editor', status: 'active' } },
  ],
  [
    'owner',
    "write another member's presence under their own id",
    { 'presence/editor': buildPresence('owner') },
  ],
  ...['invited', 'removed', 'stranger'].map((actor) => [
    actor,
    'write their own presence',
    { [`presence/${actor}`]: buildPresence(actor) },
  ]),
  ...['owner', 'editor'].flatMap((actor) => [
    [actor, 'delete the root', { 'topics/root': { deleted: true } }],
    [actor, 'reparent the root', { 'topics/root': { parentId: 'a' } }],
  ]),
  ['editor', 'make a topic its own parent', { 'topics/a': { parentId: 'a' } }],
  ['editor', 'change a foreign field', { 'topics/foreign': { boundary: 'none' } }],
  ['editor', 'drop a foreign field', { 'topics/foreign': { boundary: deleteField() } }],
  ['editor', 'connect a topic to itself', { 'connections/a_a': buildConnection('a', 'a') }],
  [
    'editor',
    'duplicate a connection under the reversed id',
    { 'connections/b_a': buildConnection('b', 'a') },
  ],
  ['editor', 'duplicate a connection under another id', { 'connections/other': buildConnection('a', 'b') }],
  [
    'editor',
    'overwrite a live connection with its reverse',
    { 'connections/a_b': buildConnection('b', 'a') },
  ],
  [
    'editor',
    'list a 21st attachment',
    {
      'topics/full': { attachmentIds: arrayUnion('added') },
      'attachments/added': buildAttachment('added', { topicId: 'full' }),
    },
  ],
  [
    'editor',
    'create a 21st attachment without listing it',
    { 'attachments/added': buildAttachment('added', { topicId: 'full' }) },
  ],
  [
    'editor',
    'create a deleted attachment whose id holds encoded path separators',
    { 'attachments/..%2Fother': buildAttachment('..%2Fother', { deleted: true }) },
  ],
  ['editor', 'restore an unlisted attachment as the 21st', { 'attachments/unlisted': { deleted: false } }],
  ['editor', 'unlist a live attachment', { 'topics/full': { attachmentIds: arrayRemove('file0') } }],
  ['editor', 'empty a list that holds a live attachment', { 'topics/full': { attachmentIds: [] } }],
  ['viewer', 'delete an attachment', { 'attachments/file': { deleted: true } }],
];
