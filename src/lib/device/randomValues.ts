import { getRandomValues } from 'expo-crypto';

/** uuid needs crypto.getRandomValues, which Hermes lacks. */
export function installRandomValues(): void {
  globalThis.crypto ??= { getRandomValues } as Crypto;
}
