import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { reportError } from '@/src/lib/errorReporting';

/** Each row has its own AsyncStorage key, so two browser tabs never overwrite each other's rows. */
export interface StoredTable<Row> {
  /** Skips rows that are unreadable or of another format version, and leaves them in storage. */
  readAll(): Promise<Row[]>;
  /** Rejects when the storage is full. */
  write(key: string, row: Row): Promise<void>;
  remove(key: string): Promise<void>;
}

export function createStoredTable<Row>(
  keyPrefix: string,
  formatVersion: number,
  schema: z.ZodType<Row>,
): StoredTable<Row> {
  const envelopeSchema = z.object({ formatVersion: z.literal(formatVersion), row: schema });
  return {
    async readAll() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      if (keys.length === 0) return [];
      return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => {
        try {
          return text === null ? [] : [envelopeSchema.parse(JSON.parse(text)).row];
        } catch (error) {
          reportError(error);
          return [];
        }
      });
    },
    write: (key, row) => AsyncStorage.setItem(keyPrefix + key, JSON.stringify({ formatVersion, row })),
    remove: (key) => AsyncStorage.removeItem(keyPrefix + key),
  };
}
