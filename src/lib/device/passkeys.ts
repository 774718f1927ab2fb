import { Platform } from 'react-native';

import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyPlatform,
  PasskeyRequestOptions,
} from '@/src/lib/model/api/account';

// Browsers identify a failure by its name, iOS by its code and Android by its message.
const CANCELLATION_PATTERN = /NotAllowedError|AbortError|ERR_USER_CANCELLED|UserCancelled/;
const FAILURE_PATTERNS = [
  { reason: 'no-passkey-on-device', pattern: /NoCredentials/ },
  { reason: 'passkey-already-on-device', pattern: /InvalidStateError/ },
  { reason: 'biometrics-disabled', pattern: /ERR_BIOMETRIC|Biometrics must be enabled/ },
] as const;

export type PasskeyPromptFailure = (typeof FAILURE_PATTERNS)[number]['reason'];

/** An expected failure of the system's passkey prompt. */
class PasskeyPromptError extends Error {
  override readonly name = 'PasskeyPromptError';

  constructor(readonly reason: PasskeyPromptFailure) {
    super(`The passkey prompt failed: ${reason}`);
  }
}

export const PASSKEY_PLATFORM = Platform.select<PasskeyPlatform>({
  ios: 'ios',
  android: 'android',
  default: 'web',
});

/** Imported lazily, because the import throws in a build without the native module. */
function loadPasskeyModule(): Promise<typeof import('react-native-passkeys')> {
  return import('react-native-passkeys');
}

function handlePromptError(error: Error & { code?: unknown }): null {
  const description = `${error.name} ${error.code} ${error.message}`;
  if (CANCELLATION_PATTERN.test(description)) return null;
  const failure = FAILURE_PATTERNS.find(({ pattern }) => pattern.test(description));
  throw failure ? new PasskeyPromptError(failure.reason) : error;
}

/** A phone ties passkeys to the app through files that it fetches from `webUrl`, over HTTPS only. */
export async function checkPasskeySupport(webUrl: string): Promise<boolean> {
  if (Platform.OS !== 'web' && !webUrl.startsWith('https://')) return false;
  return (await loadPasskeyModule()).isSupported();
}

/** Resolves with null when the user cancels the prompt. */
export async function createPasskey(options: PasskeyCreationOptions): Promise<PasskeyAttestation | null> {
  const credential = await (await loadPasskeyModule()).create(options).catch(handlePromptError);
  if (!credential) return null;
  // The library's result also holds a function, which a callable cannot encode.
  const { id, rawId, type, response } = credential;
  const { clientDataJSON, attestationObject } = response;
  return { id, rawId, type, response: { clientDataJSON, attestationObject } };
}

/** Resolves with null when the user cancels the prompt. */
export async function getPasskeyAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null> {
  return (await loadPasskeyModule()).get(options).catch(handlePromptError);
}
