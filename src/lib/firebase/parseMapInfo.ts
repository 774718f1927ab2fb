import { Timestamp } from 'firebase/firestore';
import { z } from 'zod';

import type { MapInfo } from '@/src/lib/model/mapInfo';
import { mapInfoSchema } from '@/src/lib/model/mapInfoSchema';

const timestampField = z
  .custom<Timestamp>((value) => value instanceof Timestamp)
  .transform((timestamp) => timestamp.toMillis())
  .catch(0);

const mapDocumentSchema = mapInfoSchema.extend({ createdAt: timestampField, updatedAt: timestampField });

/** Reads the document maps/{id}. */
export function parseMapInfo(id: string, data: object): MapInfo {
  return mapDocumentSchema.parse({ ...data, id });
}
