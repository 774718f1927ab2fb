import { z } from 'zod';

import { DEFAULT_MAP_TITLE, DEFAULT_THEME_ID, ROLES, type MapInfo } from './mapInfo';

/** A role that this release does not know grants reading only. */
export const storedRoleSchema = z.enum(ROLES).catch('viewer');

/** Only `id` is required: any other missing or malformed field takes its default. */
export const mapInfoSchema = z.object({
  id: z.string(),
  ownerId: z.string().catch(''),
  ownerName: z.string().catch(''),
  title: z.string().catch(DEFAULT_MAP_TITLE),
  themeId: z.string().catch(DEFAULT_THEME_ID),
  isPublished: z.boolean().catch(false),
  publicSlug: z.string().nullable().catch(null),
  memberIds: z.array(z.string()).catch([]),
  roles: z.record(z.string(), storedRoleSchema).catch({}),
  thumbnail: z.string().catch(''),
  createdAt: z.number().catch(0),
  updatedAt: z.number().catch(0),
  deleted: z.boolean().catch(false),
  version: z.number().catch(0),
}) satisfies z.ZodType<MapInfo>;
