import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { emailSchema } from '../email';
import { truncateText } from '../text';

export const INVITATION_ID_LENGTH = 32;
export const INVITATION_LIMITS = { mailsPerSenderPerDay: 100, mailsPerInvitationPerDay: 5 } as const;

export const MEMBER_LIMIT_MESSAGE = `A map holds up to ${LIMITS.membersPerMap} members and invitations.`;

const QUOTED_ADDRESS_LENGTH = 40;

/** The roles that the owner can give. */
export const memberRoleSchema = z.enum(['editor', 'viewer']);
export type MemberRole = z.output<typeof memberRoleSchema>;

/** The fields of maps/{mapId}/invites/{invitationId} that the app reads. */
export const invitationSchema = z.object({ inviteEmail: z.string(), role: memberRoleSchema });
export type Invitation = z.output<typeof invitationSchema>;

/** Accepts commas, semicolons and white space as separators, and the `"Name" <address>` form of mail apps. */
function splitAddressList(text: string): string[] {
  return text
    .replace(/"[^"]*"\s*</g, '<')
    .split(/[,;\r\n]/)
    .flatMap((entry) => entry.replace(/^[^<@]*</, '').split(/[\s<>]+/))
    .filter((token) => token !== '');
}

const addressListSchema = z.string().transform((text, context) => {
  const addresses = new Set<string>();
  for (const token of splitAddressList(text)) {
    const { data: address } = emailSchema.safeParse(token);
    if (!address) {
      context.addIssue(`“${truncateText(token, QUOTED_ADDRESS_LENGTH)}” isn't an e-mail address.`);
      return z.NEVER;
    }
    addresses.add(address);
  }
  if (addresses.size === 0) context.addIssue('Enter one or more e-mail addresses.');
  if (addresses.size >= LIMITS.membersPerMap) context.addIssue(MEMBER_LIMIT_MESSAGE);
  return [...addresses];
});

export const inviteFormSchema = z.object({ addresses: addressListSchema, role: memberRoleSchema });
