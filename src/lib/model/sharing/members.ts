import { z } from 'zod';

import { ROLES, type Member, type Role } from '../mapInfo';

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', editor: 'Editor', viewer: 'Viewer' };

/** A new account joins before it has a name, so `displayName` falls back to its address. */
export const memberSchema = z
  .object({
    userId: z.string(),
    inviteEmail: z.string().catch(''),
    displayName: z.string().catch(''),
    role: z.enum(ROLES),
    status: z.literal('active'),
  })
  .transform((member): Member => ({ ...member, displayName: member.displayName || member.inviteEmail }));

/** Adds a zero-width space, so that a long address wraps before its domain. For display only. */
export function formatAddress(email: string): string {
  return email.replace('@', '\u200B@');
}

/** The owner first, then by name. */
export function compareMembers(first: Member, second: Member): number {
  return (
    Number(second.role === 'owner') - Number(first.role === 'owner') ||
    first.displayName.localeCompare(second.displayName)
  );
}
