import {
  buildAttachment,
  buildConnection,
  buildCursor,
  buildPresence,
  buildRecoveredText,
  buildTask,
  buildTopic,
  MAP,
  TRASHED_MAP,
} from './support/documents';

const OWNER = ['owner'];
const EDITORS = ['owner', 'editor'];
const MEMBERS = ['owner', 'editor', 'viewer'];
const CONTENT_ACCESS = { get: MEMBERS, list: MEMBERS, create: EDITORS, update: EDITORS };

const SERVER_ONLY_COLLECTIONS = [
  'publicSlugs',
  'signInCodes',
  'passkeys',
  'passkeyChallenges',
  'rateLimits',
  'unknown',
  'users/owner/unknown',
  `${MAP}/unknown`,
];

/**
 * One row per path. get, update (with `changes`) and delete target `id`; create writes the id and fields
 * that `buildNew` returns for the actor. Every operation and actor missing from `allowed` must be denied.
 */
export const ACCESS_TABLE = [
  {
    collection: 'users',
    id: 'owner',
    changes: { displayName: 'Samira' },
    buildNew: (actor) => [actor === 'owner' ? 'new' : actor, { displayName: 'New' }],
    allowed: { get: OWNER, update: OWNER },
  },
  {
    collection: 'users/owner/cursors',
    id: 'queue',
    changes: buildCursor(2),
    buildNew: () => ['new', buildCursor(1)],
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  },
  {
    collection: 'subscriptions',
    id: 'owner',
    changes: { status: 'active' },
    buildNew: (actor) => [actor === 'owner' ? 'new' : actor, { plan: 'pro', status: 'active' }],
    allowed: { get: OWNER },
  },
  {
    collection: 'maps',
    id: 'plan',
    changes: { title: 'Renamed' },
    buildNew: (actor) => ['new', { ownerId: actor, memberIds: [actor], title: 'Fourth map' }],
    allowed: { get: MEMBERS, update: OWNER },
  },
  {
    collection: 'maps',
    id: 'trashed',
    changes: { title: 'Renamed' },
    buildNew: (actor) => ['new', { ownerId: actor, memberIds: [actor], deleted: true }],
    allowed: { get: OWNER },
  },
  {
    collection: `${MAP}/members`,
    id: 'viewer',
    changes: { role: 'editor' },
    buildNew: () => ['stranger', { userId: 'stranger', role: 'editor', status: 'active' }],
    allowed: { get: MEMBERS, list: MEMBERS },
  },
  {
    collection: `${MAP}/invites`,
    id: 'open',
    changes: { status: 'active' },
    buildNew: (actor) => ['new', { inviteEmail: `${actor}@example.com`, role: 'editor' }],
    allowed: { get: OWNER, list: OWNER },
  },
  {
    collection: `${MAP}/presence`,
    id: 'editor',
    changes: buildPresence('editor', { selectedTopicId: 'a' }),
    buildNew: () => ['viewer', buildPresence('viewer')],
    allowed: { get: MEMBERS, list: MEMBERS, create: ['viewer'], update: ['editor'] },
  },
  {
    collection: `${MAP}/topics`,
    id: 'a',
    changes: { text: 'Renamed' },
    buildNew: () => ['new', buildTopic()],
    allowed: CONTENT_ACCESS,
  },
  {
    collection: `${MAP}/tasks`,
    id: 'a',
    changes: { done: true },
    buildNew: () => ['b', buildTask('b')],
    allowed: CONTENT_ACCESS,
  },
  {
    collection: `${MAP}/connections`,
    id: 'a_b',
    changes: { label: 'feeds' },
    buildNew: () => ['b_root', buildConnection('root', 'b')],
    allowed: CONTENT_ACCESS,
  },
  {
    collection: `${MAP}/attachments`,
    id: 'file',
    changes: { status: 'ready' },
    buildNew: (actor) => ['new', buildAttachment('new', { uploaderId: actor })],
    allowed: { ...CONTENT_ACCESS, update: ['editor'] },
  },
  {
    collection: `${MAP}/recovered`,
    id: 'text',
    changes: { deleted: true },
    buildNew: () => ['new', buildRecoveredText()],
    allowed: { get: EDITORS, list: EDITORS, create: EDITORS, update: EDITORS },
  },
  {
    collection: `${TRASHED_MAP}/topics`,
    id: 'a',
    changes: { text: 'Renamed' },
    buildNew: () => ['new', buildTopic({ mapId: 'trashed' })],
    allowed: {},
  },
  ...SERVER_ONLY_COLLECTIONS.map((collection) => ({
    collection,
    id: 'existing',
    changes: { count: 0 },
    buildNew: (actor) => ['new', { userId: actor }],
    allowed: {},
  })),
];
