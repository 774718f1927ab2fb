import { describeCallError } from '@/src/lib/callErrors';
import type { SharingRefusalReason } from '@/src/lib/model/api/sharing';
import { INVITATION_LIMITS, MEMBER_LIMIT_MESSAGE } from '@/src/lib/model/sharing/invitations';

const MESSAGES_BY_REASON: Record<string, string> = {
  'own-address': "That's your own address, and you already own this map.",
  'member-limit': MEMBER_LIMIT_MESSAGE,
  'rate-limited': `You can send ${INVITATION_LIMITS.mailsPerSenderPerDay} invitations a day, and the same one ${INVITATION_LIMITS.mailsPerInvitationPerDay} times. Try again tomorrow.`,
  'invitation-missing': 'That invitation has already been accepted or cancelled.',
  'member-missing': "They're no longer on this map.",
  // Only the owner has sharing controls, so this means that the server does not have the map yet.
  'permission-denied': "This map hasn't synced yet. Try again once it has.",
} satisfies Partial<Record<SharingRefusalReason | 'rate-limited' | 'permission-denied', string>>;

export function describeSharingError(error: unknown): string {
  return describeCallError(error, MESSAGES_BY_REASON);
}
