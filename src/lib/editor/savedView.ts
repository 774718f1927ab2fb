import { z } from 'zod';

import { ZOOM_RANGE } from '@/constants/limits';
import { createStoredValue, type StoredValue } from '@/src/lib/device/storedValue';
import { getAccountKeyPrefix } from '@/src/lib/model/storageKeys';

const FORMAT_VERSION = 1;

const savedViewSchema = z.object({
  camera: z
    .object({ x: z.number(), y: z.number(), scale: z.number().min(ZOOM_RANGE.min).max(ZOOM_RANGE.max) })
    .optional(),
  view: z.enum(['canvas', 'outline']),
  selectedTopicId: z.string().nullable(),
  focusTopicId: z.string().nullable(),
});

/** Where the user left a map on this device. */
export type SavedView = z.infer<typeof savedViewSchema>;

export function createSavedViewStorage(userId: string, mapId: string): StoredValue<SavedView> {
  return createStoredValue(`${getAccountKeyPrefix(userId)}views/${mapId}`, FORMAT_VERSION, savedViewSchema);
}
