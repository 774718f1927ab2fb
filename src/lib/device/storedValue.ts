import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { reportError } from '@/src/lib/errorReporting';

export interface StoredValue<Value> {
  /** Resolves with null when the value is absent, unreadable or of another format version. */
  read(): Promise<Value | null>;
  /** Null removes the value. */
  write(value: Value | null): Promise<void>;
}

/** A small value in AsyncStorage that the app can work without. Failures are reported, not thrown. */
export function createStoredValue<Value>(
  key: string,
  formatVersion: number,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const envelopeSchema = z.object({ formatVersion: z.literal(formatVersion), value: schema });
  return {
    async read() {
      try {
        const text = await AsyncStorage.getItem(key);
        return text === null ? null : (envelopeSchema.safeParse(JSON.parse(text)).data?.value ?? null);
      } catch (error) {
        reportError(error);
        return null;
      }
    },
    write(value) {
      const request =
        value === null
          ? AsyncStorage.removeItem(key)
          : AsyncStorage.setItem(key, JSON.stringify({ formatVersion, value }));
      return request.catch(reportError);
    },
  };
}
