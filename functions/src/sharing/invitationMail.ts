import { millisecondsInDay } from 'date-fns/constants';

import { INVITATION_LIMITS, type MemberRole } from '@/src/lib/model/sharing/invitations';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { composeMail } from '../shared/mailTemplate';
import { consumeRateLimit } from '../shared/rateLimit';
import { getInvitationId, type StoredInvitation } from './invitationStore';

const ROLE_DESCRIPTIONS: Record<MemberRole, string> = {
  editor: 'an editor, so you can build the map together, live',
  viewer: 'a viewer, so you can explore and present the map',
};

/** Limited per map and address, so that neither resending nor cancelling and reinviting floods a mailbox. */
export async function sendInvitationMail(
  context: ServerContext,
  sender: Caller,
  { mapId, inviteEmail, role }: StoredInvitation,
  mapTitle: string,
): Promise<void> {
  const invitationId = getInvitationId(mapId, inviteEmail);
  await consumeRateLimit(
    context,
    {
      name: `invitation-${invitationId}`,
      maxCount: INVITATION_LIMITS.mailsPerInvitationPerDay,
      windowMs: millisecondsInDay,
    },
    sender.userId,
  );
  const { displayName, email } = sender.user;
  const senderName = displayName || email;
  await context.mailer.send({
    ...composeMail(inviteEmail, {
      subject: `${senderName} invited you to “${mapTitle}”`,
      heading: `Join “${mapTitle}”`,
      paragraphs: [
        `${displayName ? `${displayName} (${email})` : email} invited you to a mind map on Offshoot.`,
        `You join as ${ROLE_DESCRIPTIONS[role]}.`,
      ],
      action: { label: 'Open the map', url: `${context.settings.webUrl}/invite/${invitationId}-${mapId}` },
      footnote: `Sign in as ${inviteEmail} to get in. An account is free. If you weren't expecting this, you can ignore it.`,
    }),
    replyTo: email,
  });
}
