import { Timestamp } from 'firebase/firestore';
import { z } from 'zod';

/** Reads a Firestore timestamp as epoch milliseconds. */
export const timestampSchema = z.instanceof(Timestamp).transform((timestamp) => timestamp.toMillis());
