import { serverTimestamp } from 'firebase/firestore';

import { LIMITS } from '@/constants/limits';
import { getAttachmentPath, RECORD_DEFAULTS } from '@/src/lib/model/records';

export const MAP_ID = 'plan';
export const MAP = `maps/${MAP_ID}`;
export const TRASHED_MAP = 'maps/trashed';

/** Each actor's name is also their user id. */
export const ACTORS = ['owner', 'editor', 'viewer', 'invited', 'removed', 'stranger', 'signedOut'];

export const createList = (length, prefix) => Array.from({ length }, (_, index) => `${prefix}${index}`);

export const buildStamp = (actor) => ({ updatedBy: actor, updatedAt: serverTimestamp() });

const buildRecord = (entity, fields) => ({ ...RECORD_DEFAULTS[entity], mapId: MAP_ID, ...fields });

export const buildTopic = (fields = {}) =>
  buildRecord('topics', { parentId: 'root', text: 'Idea', ...fields });

export const buildTask = (topicId, fields = {}) => buildRecord('tasks', { topicId, ...fields });

export const buildConnection = (fromTopicId, toTopicId, fields = {}) =>
  buildRecord('connections', { fromTopicId, toTopicId, ...fields });

export const buildRecoveredText = (fields = {}) =>
  buildRecord('recovered', { topicId: 'a', value: 'Earlier', ...fields });

export const buildAttachment = (id, fields = {}) =>
  buildRecord('attachments', {
    topicId: 'a',
    fileName: '보고서 #1 100%.pdf',
    sizeBytes: 1,
    storagePath: getAttachmentPath(MAP_ID, id),
    uploaderId: 'editor',
    ...fields,
  });

export const buildPresence = (userId, fields = {}) => ({
  mapId: MAP_ID,
  userId,
  selectedTopicId: null,
  lastSeen: serverTimestamp(),
  ...fields,
});

export const buildCursor = (sequence) => ({ sequence, updatedAt: serverTimestamp() });

const buildMember = (userId, role, status = 'active') => ({ userId, role, status });

/** Values that this app could not write, as another client may have stored them. */
const FOREIGN_FIELDS = { boundary: { kind: 'cloud' } };
export const FOREIGN_LINKS = createList(LIMITS.linksPerTopic + 2, 'ftp://example.com/');

/** The database before every test, by path. */
export const SEED_DOCUMENTS = {
  'users/owner': { email: 'owner@example.com', displayName: 'Sam', plan: 'basic', trialEndsAt: null },
  'users/owner/cursors/queue': buildCursor(1),
  'subscriptions/owner': { plan: 'personal', status: 'expired' },

  [MAP]: {
    ownerId: 'owner',
    title: 'Plan',
    themeId: 'neon',
    memberIds: ['owner', 'editor', 'viewer'],
    roles: { owner: 'owner', editor: 'editor', viewer: 'viewer' },
    isPublished: true,
    publicSlug: 'Abcde23456',
    deleted: false,
  },
  [`${MAP}/members/owner`]: buildMember('owner', 'owner'),
  [`${MAP}/members/editor`]: buildMember('editor', 'editor'),
  [`${MAP}/members/viewer`]: buildMember('viewer', 'viewer'),
  [`${MAP}/members/removed`]: buildMember('removed', 'editor', 'removed'),
  [`${MAP}/invites/open`]: { inviteEmail: 'invited@example.com', role: 'editor', status: 'invited' },
  [`${MAP}/presence/editor`]: buildPresence('editor'),

  [`${MAP}/topics/root`]: buildTopic({ parentId: null }),
  [`${MAP}/topics/a`]: buildTopic({ attachmentIds: ['file', 'new', 'deletedWithBranch'] }),
  [`${MAP}/topics/b`]: buildTopic(),
  [`${MAP}/topics/full`]: buildTopic({ attachmentIds: createList(LIMITS.filesPerTopic, 'file') }),
  [`${MAP}/topics/foreign`]: buildTopic({
    ...FOREIGN_FIELDS,
    fillColor: 'teal',
    x: 1e9,
    links: FOREIGN_LINKS,
  }),
  [`${MAP}/topics/foreignLink`]: buildTopic({ links: [FOREIGN_LINKS[0]] }),
  [`${MAP}/tasks/a`]: buildTask('a'),
  [`${MAP}/tasks/foreign`]: buildTask('foreign', { ...FOREIGN_FIELDS, priority: 5, assigneeId: 'removed' }),
  [`${MAP}/connections/a_b`]: buildConnection('a', 'b'),
  [`${MAP}/connections/a_root`]: buildConnection('a', 'root', { deleted: true }),
  [`${MAP}/attachments/file`]: buildAttachment('file'),
  [`${MAP}/attachments/file0`]: buildAttachment('file0', { topicId: 'full' }),
  [`${MAP}/attachments/deletedWithBranch`]: buildAttachment('deletedWithBranch', { deleted: true }),
  [`${MAP}/attachments/unlisted`]: buildAttachment('unlisted', { topicId: 'full', deleted: true }),
  [`${MAP}/recovered/text`]: buildRecoveredText(),

  [TRASHED_MAP]: { ownerId: 'owner', title: 'Old', memberIds: ['owner'], deleted: true },
  [`${TRASHED_MAP}/members/owner`]: buildMember('owner', 'owner', 'suspended'),
  [`${TRASHED_MAP}/members/editor`]: buildMember('editor', 'editor', 'suspended'),
  [`${TRASHED_MAP}/topics/a`]: buildTopic({ mapId: 'trashed' }),

  'publicSlugs/existing': { mapId: MAP_ID },
  'signInCodes/existing': { userId: 'owner' },
  'passkeys/existing': { userId: 'owner' },
  'passkeyChallenges/existing': { userId: 'owner' },
  'rateLimits/existing': { subject: 'owner' },
  'unknown/existing': { userId: 'owner' },
  'users/owner/unknown/existing': { userId: 'owner' },
  [`${MAP}/unknown/existing`]: { userId: 'owner' },
};
