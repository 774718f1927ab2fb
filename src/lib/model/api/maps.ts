import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { collapseWhitespace } from '../text';
import { MAX_THUMBNAIL_LENGTH } from '../thumbnail';
import { defineEndpoint, documentIdSchema, emptySchema, mapRequestSchema } from './endpoint';

/** The `reason` of the "resource-exhausted" error of createMap and restoreMap. */
export const MAP_LIMIT_REASON = 'map-limit';

/** A title is one line: runs of whitespace, line breaks included, become one space. */
export const mapTitleSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, 'Give your map a title')
  // Counts UTF-16 code units, as firestore.rules does.
  .refine(
    (title) => title.length <= LIMITS.titleLength,
    `A title holds up to ${LIMITS.titleLength} characters`,
  );

export const createMapEndpoint = defineEndpoint(
  'createMap',
  z.object({ id: documentIdSchema, title: mapTitleSchema }),
  emptySchema,
);

export const touchMapEndpoint = defineEndpoint(
  'touchMap',
  mapRequestSchema.extend({ thumbnail: z.string().max(MAX_THUMBNAIL_LENGTH).nullish() }),
  emptySchema,
);

export const deleteMapEndpoint = defineEndpoint('deleteMap', mapRequestSchema, emptySchema);

export const restoreMapEndpoint = defineEndpoint('restoreMap', mapRequestSchema, emptySchema);

export const deleteMapPermanentlyEndpoint = defineEndpoint(
  'deleteMapPermanently',
  mapRequestSchema,
  emptySchema,
);
