import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { reportError } from '@/src/lib/errorReporting';

const envelopeSchema = z.object({ formatVersion: z.number(), value: z.unknown() });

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
  return {
    async read() {
      try {
        const text = await AsyncStorage.getItem(key);
        if (text === null) return null;
        const envelope = envelopeSchema.safeParse(JSON.parse(text)).data;
        return envelope?.formatVersion === formatVersion
          ? (schema.safeParse(envelope.value).data ?? null)
          : null;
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
