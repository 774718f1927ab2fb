import * as Passkeys from 'react-native-passkeys';

import { checkPasskeySupport, createPasskey, getPasskeyAssertion } from '@/src/lib/device/passkeys';

jest.mock('react-native-passkeys', () => ({ isSupported: jest.fn(), create: jest.fn(), get: jest.fn() }));

const OPTIONS = { challenge: 'challenge' };

/** The codes and messages in this file are those of react-native-passkeys' Swift and Kotlin sources. */
function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

test.each([
  { isSupported: true, webUrl: 'https://offshoot.example', expected: true },
  { isSupported: true, webUrl: 'http://localhost:8081', expected: false },
  { isSupported: false, webUrl: 'https://offshoot.example', expected: false },
])(
  'support is $expected with isSupported=$isSupported and $webUrl',
  async ({ isSupported, webUrl, expected }) => {
    Passkeys.isSupported.mockReturnValue(isSupported);
    expect(await checkPasskeySupport(webUrl)).toBe(expected);
  },
);

test('a new credential is reduced to the fields that the server takes', async () => {
  const response = { clientDataJSON: 'client', attestationObject: 'attestation' };
  const credential = { id: 'id', rawId: 'id', type: 'public-key', response };
  Passkeys.create.mockResolvedValue({ ...credential, response: { ...response, getPublicKey: () => 'key' } });
  expect(await createPasskey(OPTIONS)).toEqual(credential);
});

test.each([
  ['ERR_USER_CANCELLED', 'User cancelled the passkey interaction'],
  ['Passkey Create', 'UserCancelled'],
  ['Passkey Create', 'DomError: NotAllowedError - The operation was cancelled'],
])('%s "%s" is a cancellation, not an error', async (code, message) => {
  Passkeys.create.mockRejectedValue(createNativeError(code, message));
  expect(await createPasskey(OPTIONS)).toBeNull();
});

test.each([
  ['Passkey Get', 'NoCredentials', 'no-passkey-on-device'],
  ['ERR_BIOMETRIC', 'Biometrics must be enabled', 'biometrics-disabled'],
])('%s "%s" has the reason %s', async (code, message, reason) => {
  Passkeys.get.mockRejectedValue(createNativeError(code, message));
  await expect(getPasskeyAssertion(OPTIONS)).rejects.toMatchObject({ reason });
});

test('a configuration error is passed on for reporting', async () => {
  const error = createNativeError('Passkey Get', 'NotConfigured');
  Passkeys.get.mockRejectedValue(error);
  await expect(getPasskeyAssertion(OPTIONS)).rejects.toBe(error);
});
