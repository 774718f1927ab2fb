import type { MapInfo } from '@/src/lib/model/mapInfo';
import { mapInfoSchema } from '@/src/lib/model/mapInfoSchema';

import { timestampSchema } from './timestampSchema';

const timestampField = timestampSchema.catch(0);

const mapDocumentSchema = mapInfoSchema.extend({ createdAt: timestampField, updatedAt: timestampField });

/** Reads the document maps/{id}. */
export function parseMapInfo(id: string, data: object): MapInfo {
  return mapDocumentSchema.parse({ ...data, id });
}
