import { LIMITS } from '@/constants/limits';
import { CallError } from '@/src/lib/model/api/callError';
import { inviteFormSchema } from '@/src/lib/model/sharing/invitations';
import { sendInvitations, summarizeInvitations } from '@/src/lib/sharing/sendInvitations';

const parseAddresses = (addresses) => inviteFormSchema.safeParse({ addresses, role: 'editor' });

describe('the address list', () => {
  test.each([
    'ana@example.com,jo@example.com',
    ' Ana@Example.com  JO@example.com ',
    'ana@example.com;\r\njo@example.com;\r\n',
    'ana@example.com\tjo@example.com, ANA@example.com',
    'Ana Lee <ana@example.com>, "Okafor, Jo" <jo@example.com>',
    'ana@example.com <jo@example.com>',
  ])('reads %j as two addresses', (text) => {
    expect(parseAddresses(text).data.addresses).toEqual(['ana@example.com', 'jo@example.com']);
  });

  test.each([
    [' , ', 'Enter one or more e-mail addresses.'],
    ['ana@example.com, jo@example', "“jo@example” isn't an e-mail address."],
  ])('refuses %j', (text, message) => {
    expect(parseAddresses(text).error.issues).toMatchObject([{ path: ['addresses'], message }]);
  });

  test('names the limit when it is too long', () => {
    const addresses = Array.from({ length: LIMITS.membersPerMap }, (_, index) => `p${index}@example.com`);
    expect(parseAddresses(addresses.join()).error.issues[0].message).toContain('up to 100');
  });
});

describe('sendInvitations', () => {
  const createInvite = (secondError) =>
    jest
      .fn()
      .mockResolvedValueOnce({ outcome: 'sent' })
      .mockRejectedValueOnce(secondError)
      .mockResolvedValue({ outcome: 'sent' });

  test("continues after the sender's own address", async () => {
    const error = new CallError('invalid-argument', 'own-address', 'refused');
    expect(await sendInvitations(['a', 'b', 'c'], createInvite(error))).toEqual({
      addressesByOutcome: new Map([['sent', ['a', 'c']]]),
      failure: { addresses: ['b'], error },
    });
  });

  test('stops at a network failure and returns the unsent addresses', async () => {
    const error = new CallError('unavailable', undefined, 'offline');
    expect(await sendInvitations(['a', 'b', 'c'], createInvite(error))).toEqual({
      addressesByOutcome: new Map([['sent', ['a']]]),
      failure: { addresses: ['b', 'c'], error },
    });
  });
});

test('the summary names one address and counts several', () => {
  const addressesByOutcome = new Map([
    ['sent', ['a', 'b']],
    ['already-member', ['jo@example.com']],
  ]);
  expect(summarizeInvitations(addressesByOutcome)).toBe(
    'Invited 2 people. jo@example.com is already on this map.',
  );
});
