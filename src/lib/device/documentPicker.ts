import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { BINARY_MIME } from '@/src/lib/model/mimeTypes';

import type { PickedFile } from './fileTypes';
import { readUriBytes } from './readUri';

export type { PickedFile };

/** Resolves with an empty list when the user cancels. */
export async function pickDocuments({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  // Android reads the provider's URI in place, so an oversized file is refused without being copied.
  const { assets } = await getDocumentAsync({
    multiple,
    copyToCacheDirectory: Platform.OS === 'ios',
    base64: false,
  });
  return (assets ?? []).map((asset) => ({
    name: asset.name,
    mime: asset.mimeType || BINARY_MIME,
    sizeBytes: asset.size ?? 0,
    readBytes: () => readUriBytes(asset.uri),
  }));
}
