import { millisecondsInDay } from 'date-fns/constants';
import { logger } from 'firebase-functions';

import { LIMITS } from '@/constants/limits';
import { seedAccount } from '@/dev/seed/seedAccount';
import { claimInvitations } from '@/functions/src/sharing/claimInvitations';
import { createId } from '@/src/lib/model/ids';
import { INVITATION_LIMITS } from '@/src/lib/model/sharing/invitations';

import { createEmail } from '../support/createEmail';
import { expectRefusal } from '../support/expectRefusal';
import { createTestServer } from '../support/testServer';
import { seedSharedMap } from './sharedMap';

const server = createTestServer();

let map;
let email;

beforeEach(async () => {
  map = await seedSharedMap(server);
  email = createEmail();
});
afterEach(() => jest.restoreAllMocks());

const inviteAddress = (address, role = 'editor') => map.callAsOwner('inviteMember', { email: address, role });
const getMailedLink = () => server.sentMail.at(-1).text.match(/\/invite\/(\S+)/)[1];
const acceptMailedLink = (account) =>
  server.callFunction('acceptInvitation', account, { link: getMailedLink() });

describe('inviting', () => {
  test('an address without an account gets an open invitation, whatever its letter case', async () => {
    await inviteAddress(` ${email.toUpperCase()} `, 'viewer');
    expect(await map.readCollection('invites')).toMatchObject([
      { inviteEmail: email, role: 'viewer', status: 'invited', userId: null },
    ]);
    expect(server.sentMail).toMatchObject([{ to: email, subject: 'Sam Reyes invited you to “Launch”' }]);
  });

  test('an account becomes a member at once', async () => {
    const account = await seedAccount(server, { email, displayName: 'Mika' });
    await inviteAddress(email);
    expect(await map.readMember(account)).toMatchObject({
      role: 'editor',
      status: 'active',
      displayName: 'Mika',
    });
    expect(await map.readMap()).toMatchObject({
      memberIds: expect.arrayContaining([account.userId]),
      roles: { [account.userId]: 'editor' },
    });
  });

  test('an account past its deletion date does not become a member', async () => {
    const account = await seedAccount(server, { email });
    await server.db.doc(`users/${account.userId}`).update({ deleteAt: new Date(server.clock.now()) });
    await inviteAddress(email);
    expect(await map.readMember(account)).toBeUndefined();
  });

  test('a second invitation changes the role and sends no second mail', async () => {
    await inviteAddress(email, 'editor');
    expect(await inviteAddress(email, 'viewer')).toEqual({ outcome: 'already-invited' });
    expect(await map.readCollection('invites')).toMatchObject([{ role: 'viewer' }]);
    expect(server.sentMail).toHaveLength(1);
  });

  test('a member keeps their role', async () => {
    expect(await inviteAddress(map.viewer.email, 'editor')).toEqual({ outcome: 'already-member' });
    expect(await map.readMember(map.viewer)).toMatchObject({ role: 'viewer' });
  });

  test("the owner's own address is refused", () =>
    expectRefusal(inviteAddress(map.owner.email.toUpperCase()), 'own-address'));

  test('a removed member can be invited again', async () => {
    await map.callAsOwner('removeMember', { userId: map.editor.userId });
    await inviteAddress(map.editor.email, 'viewer');
    expect(await map.readMember(map.editor)).toMatchObject({ role: 'viewer', status: 'active' });
  });

  test('titles and names stay text in the subject and the body', async () => {
    await map.mapRef.update({ title: 'Q3 <b>plan</b>\r\nsecond line' });
    await server.db.doc(`users/${map.owner.userId}`).update({ displayName: '<i>Sam</i> & Co' });
    await inviteAddress(email);
    const [{ subject, html }] = server.sentMail;
    expect(subject).toBe('<i>Sam</i> & Co invited you to “Q3 <b>plan</b> second line”');
    expect(html).toContain('&lt;i&gt;Sam&lt;/i&gt; &amp; Co');
    expect(html).not.toMatch(/<[bi]>/);
  });

  test('a mail failure is reported and keeps the invitation', async () => {
    jest.spyOn(logger, 'warn').mockImplementation();
    jest.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('SMTP connection refused'));
    expect(await inviteAddress(email)).toEqual({ outcome: 'mail-failed' });
    expect(await map.readCollection('invites')).toHaveLength(1);
  });

  test("a shared map does not count toward the member's map limit", async () => {
    for (let count = 0; count < LIMITS.basicMapCount; count += 1) {
      await server.callFunction('createMap', map.editor, { id: createId(), title: 'Mine' });
    }
    const maps = await server.db
      .collection('maps')
      .where('memberIds', 'array-contains', map.editor.userId)
      .get();
    expect(maps.size).toBe(LIMITS.basicMapCount + 1);
  });
});

describe('limits', () => {
  test('members and open invitations share one limit', async () => {
    await map.mapRef.update({ memberIds: Array.from({ length: LIMITS.membersPerMap - 1 }, createId) });
    await inviteAddress(email);
    await expectRefusal(inviteAddress(createEmail()), 'member-limit');
  });

  test("a sender's invitations are limited for a day", async () => {
    await inviteAddress(email);
    await server.db
      .doc(`rateLimits/invitations_${map.owner.userId}`)
      .update({ count: INVITATION_LIMITS.mailsPerSenderPerDay });
    await expectRefusal(inviteAddress(createEmail()), 'rate-limited');
    server.clock.advance(millisecondsInDay);
    expect(await inviteAddress(createEmail())).toEqual({ outcome: 'sent' });
  });

  test('one invitation can be mailed only a few times a day', async () => {
    await inviteAddress(email);
    for (let count = 1; count < INVITATION_LIMITS.mailsPerInvitationPerDay; count += 1) {
      await map.callAsOwner('resendInvitation', { email });
    }
    await expectRefusal(map.callAsOwner('resendInvitation', { email }), 'rate-limited');
    expect(server.sentMail).toHaveLength(INVITATION_LIMITS.mailsPerInvitationPerDay);
  });

  test('an address that was not invited gets no resend', () =>
    expectRefusal(map.callAsOwner('resendInvitation', { email }), 'invitation-missing'));
});

describe('joining', () => {
  let account;

  beforeEach(async () => {
    await inviteAddress(email, 'viewer');
    account = await seedAccount(server, { email });
  });

  test('proving the address joins every map it was invited to', async () => {
    const otherMap = await seedSharedMap(server);
    const address = createEmail();
    await inviteAddress(address, 'viewer');
    await otherMap.callAsOwner('inviteMember', { email: address, role: 'editor' });
    const newAccount = await seedAccount(server, { email: address });
    await claimInvitations(server.context, newAccount);
    expect(await map.readMember(newAccount)).toMatchObject({ role: 'viewer', status: 'active' });
    expect(await otherMap.readMember(newAccount)).toMatchObject({ role: 'editor', status: 'active' });
  });

  test('the mailed link replaces the invitation with a membership', async () => {
    expect(await acceptMailedLink(account)).toEqual({ mapId: map.mapId });
    expect(await map.readMember(account)).toMatchObject({ role: 'viewer', status: 'active' });
    expect(await map.readCollection('invites')).toEqual([]);
  });

  test('the link keeps opening the map for its member', async () => {
    await acceptMailedLink(account);
    expect(await acceptMailedLink(account)).toEqual({ mapId: map.mapId });
  });

  test('the link lets no other account in', async () => {
    const stranger = await seedAccount(server);
    await expectRefusal(acceptMailedLink(stranger), 'other-account');
    expect(await map.readMember(stranger)).toBeUndefined();
  });

  test('the link of a cancelled invitation is refused', async () => {
    await map.callAsOwner('cancelInvitation', { email });
    await expectRefusal(acceptMailedLink(account), 'invitation-missing');
  });

  test('a removed member cannot rejoin through the link', async () => {
    await acceptMailedLink(account);
    await map.callAsOwner('removeMember', { userId: account.userId });
    await expectRefusal(acceptMailedLink(account), 'invitation-missing');
  });

  test('an invitation to a map in the Trash waits until the map is restored', async () => {
    await map.callAsOwner('deleteMap');
    await expectRefusal(acceptMailedLink(account), 'invitation-missing');
    await map.callAsOwner('restoreMap');
    expect(await acceptMailedLink(account)).toEqual({ mapId: map.mapId });
  });

  test('an owner who changes to the invited address stays the owner', async () => {
    await claimInvitations(server.context, { ...map.owner, email });
    expect(await map.readMember(map.owner)).toMatchObject({ role: 'owner' });
    expect(await map.readCollection('invites')).toEqual([]);
  });
});
