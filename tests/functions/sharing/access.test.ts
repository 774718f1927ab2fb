import { seedAccount } from '@/dev/seed/seedAccount';

import { createEmail } from '../support/createEmail';
import { createTestServer } from '../support/testServer';
import { seedSharedMap } from './sharedMap';

const server = createTestServer();
const invitedAddress = createEmail();
const WRONG_ROLES = ['editor', 'viewer', 'invited', 'removed', 'stranger'];
const INVALID_IDS = ['', 'a/b', '__name__', 'x'.repeat(129), 7, null];
const INVALID_VALUES = {
  mapId: INVALID_IDS,
  userId: INVALID_IDS,
  role: ['owner', 'Editor', null],
  email: ['', 'nobody', 'a@example.com, b@example.com', 'a@example.com\nb@example.com', ['a@example.com']],
};
const FIELDS_BY_CALLABLE = {
  inviteMember: ['mapId', 'email', 'role'],
  resendInvitation: ['mapId', 'email'],
  cancelInvitation: ['mapId', 'email'],
  changeRole: ['mapId', 'userId', 'role'],
  removeMember: ['mapId', 'userId'],
  publishMap: ['mapId'],
  unpublishMap: ['mapId'],
};

let callers;
let validRequest;

beforeAll(async () => {
  const map = await seedSharedMap(server);
  const [target, removed, stranger] = await Promise.all([
    seedAccount(server),
    seedAccount(server),
    seedAccount(server),
  ]);
  for (const email of [target.email, removed.email, invitedAddress]) {
    await map.callAsOwner('inviteMember', { email, role: 'editor' });
  }
  await map.callAsOwner('removeMember', { userId: removed.userId });
  const invited = await seedAccount(server, { email: invitedAddress });
  callers = { owner: map.owner, editor: map.editor, viewer: map.viewer, invited, removed, stranger };
  validRequest = { mapId: map.mapId, email: invitedAddress, role: 'viewer', userId: target.userId };
});

describe.each(Object.entries(FIELDS_BY_CALLABLE))('%s', (name, fields) => {
  const expectErrorCode = (caller, data, code) =>
    expect(server.callFunction(name, caller, data)).rejects.toMatchObject({ code });

  test.each(WRONG_ROLES)('refuses a caller who is %s', (role) =>
    expectErrorCode(callers[role], validRequest, 'permission-denied'),
  );

  test('refuses a signed-out caller', () => expectErrorCode(null, validRequest, 'unauthenticated'));

  test('refuses a map that does not exist', () =>
    expectErrorCode(callers.owner, { ...validRequest, mapId: 'missing' }, 'permission-denied'));

  test('refuses a map in the Trash', async () => {
    const map = await seedSharedMap(server);
    await map.callAsOwner('deleteMap');
    await expectErrorCode(map.owner, { ...validRequest, mapId: map.mapId }, 'permission-denied');
  });

  test('refuses a request that is not an object', () =>
    expectErrorCode(callers.owner, null, 'invalid-argument'));

  test.each(fields.flatMap((field) => INVALID_VALUES[field].map((value) => [field, value])))(
    'refuses %s = %j',
    (field, value) => expectErrorCode(callers.owner, { ...validRequest, [field]: value }, 'invalid-argument'),
  );
});

test('a viewer cannot raise their own role', async () => {
  const request = { ...validRequest, userId: callers.viewer.userId, role: 'editor' };
  await expect(server.callFunction('changeRole', callers.viewer, request)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('acceptInvitation refuses a signed-out caller', async () => {
  const link = `${'0'.repeat(32)}-${validRequest.mapId}`;
  await expect(server.callFunction('acceptInvitation', null, { link })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test.each(['', 'abc-map', '0'.repeat(32), `${'0'.repeat(32)}-a/b`, 7])(
  'acceptInvitation refuses link = %j',
  (link) =>
    expect(server.callFunction('acceptInvitation', callers.invited, { link })).rejects.toMatchObject({
      code: 'invalid-argument',
    }),
);

test.each([
  null,
  { slug: 'short' },
  { slug: 'abcd/efghi' },
  { slug: 'Abcde23456', afterTopicId: 'a/b' },
  { slug: 'Abcde23456', afterConnectionId: '__name__' },
])('getPublicMap refuses %j', (request) =>
  expect(server.callFunction('getPublicMap', null, request)).rejects.toMatchObject({
    code: 'invalid-argument',
  }),
);
