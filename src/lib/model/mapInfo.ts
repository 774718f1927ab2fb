import { DEFAULT_MAP_THEME } from '@/constants/mapThemes';

export const DEFAULT_MAP_TITLE = 'Untitled map';
export const DEFAULT_THEME_ID = DEFAULT_MAP_THEME.id;

export const ROLES = ['owner', 'editor', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

/** The document maps/{mapId}, with timestamps as epoch milliseconds. */
export interface MapInfo {
  id: string;
  ownerId: string;
  ownerName: string;
  title: string;
  themeId: string;
  isPublished: boolean;
  publicSlug: string | null;
  /** Active members only. */
  memberIds: string[];
  roles: Record<string, Role>;
  /** Serialised vector drawing; see thumbnail.ts. */
  thumbnail: string;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
  version: number;
}

/** The document maps/{mapId}/members/{userId}. "suspended" applies while the map is in the Trash. */
export interface Member {
  userId: string;
  inviteEmail: string;
  displayName: string;
  role: Role;
  status: 'active' | 'suspended' | 'removed';
}

export function canEditContent(role: Role | null | undefined): boolean {
  return role === 'owner' || role === 'editor';
}
