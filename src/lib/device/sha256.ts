import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** The lowercase hexadecimal digest of `text` in UTF-8. */
export function computeSha256(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
