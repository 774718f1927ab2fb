import type { AsyncStorage } from '@tanstack/react-query-persist-client';

import { MAX_ROW_LENGTH } from '@/src/lib/sync/storage/storedFormats';
import type { KeyValueStorage } from '@/src/lib/sync/syncDependencies';

const MAX_BMP_CODE_POINT = 0xffff;

/** The first chunk has the value's own key, so a value of one chunk is an ordinary row. */
function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}/${index}`;
}

/** Keeps surrogate pairs whole, because a phone stores UTF-8, which cannot hold half of one. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_ROW_LENGTH;
    const end = (text.codePointAt(limit - 1) ?? 0) > MAX_BMP_CODE_POINT ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Spreads each value over as many rows of `storage` as it needs, since Android cannot read a row over 2 MB. */
export function createChunkedStorage(storage: KeyValueStorage): AsyncStorage {
  async function removeChunks(key: string, keptKeys: string[] = []): Promise<void> {
    const removedKeys = (await storage.getAllKeys()).filter(
      (rowKey) => (rowKey === key || rowKey.startsWith(`${key}/`)) && !keptKeys.includes(rowKey),
    );
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  }

  return {
    async getItem(key) {
      const chunks: string[] = [];
      for (;;) {
        const [row] = await storage.multiGet([getChunkKey(key, chunks.length)]);
        const chunk = row?.[1];
        if (!chunk) return chunks.join('') || null;
        chunks.push(chunk);
      }
    },
    async setItem(key, value) {
      // The empty chunk ends the value, even if the app stops before a longer value's chunks are removed.
      const rows = [...splitText(value), ''].map((chunk, index): [string, string] => [
        getChunkKey(key, index),
        chunk,
      ]);
      await storage.multiSet(rows);
      await removeChunks(
        key,
        rows.map(([rowKey]) => rowKey),
      );
    },
    removeItem: removeChunks,
  };
}
