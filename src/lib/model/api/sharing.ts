import { z } from 'zod';

import { emailSchema } from '../email';
import { INVITATION_ID_LENGTH, memberRoleSchema } from '../sharing/invitations';
import { publicMapPageSchema, slugSchema } from '../sharing/publicMap';
import { defineEndpoint, documentIdSchema, emptySchema, mapRequestSchema } from './endpoint';

export type SharingRefusalReason =
  'own-address' | 'other-account' | 'member-limit' | 'invitation-missing' | 'member-missing';

const invitationRequestSchema = mapRequestSchema.extend({ email: emailSchema });
const memberRequestSchema = mapRequestSchema.extend({ userId: documentIdSchema });

/** After "mail-failed" the invitation exists, but no mail was sent. */
const inviteOutcomeSchema = z.enum(['sent', 'mail-failed', 'already-invited', 'already-member']);
export type InviteOutcome = z.output<typeof inviteOutcomeSchema>;

/** For an address with an open invitation, sets its role and sends no mail. */
export const inviteMemberEndpoint = defineEndpoint(
  'inviteMember',
  invitationRequestSchema.extend({ role: memberRoleSchema }),
  z.object({ outcome: inviteOutcomeSchema }),
);

export const resendInvitationEndpoint = defineEndpoint(
  'resendInvitation',
  invitationRequestSchema,
  emptySchema,
);

export const cancelInvitationEndpoint = defineEndpoint(
  'cancelInvitation',
  invitationRequestSchema,
  emptySchema,
);

/** The last segment of the mailed link, "INVITATION_ID-MAP_ID". */
const invitationLinkSchema = z
  .string()
  .transform((link) => {
    const [invitationId, ...mapIdParts] = link.split('-');
    return { invitationId, mapId: mapIdParts.join('-') };
  })
  .pipe(z.object({ invitationId: z.hex().length(INVITATION_ID_LENGTH), mapId: documentIdSchema }));

export const acceptInvitationEndpoint = defineEndpoint(
  'acceptInvitation',
  z.object({ link: invitationLinkSchema }),
  z.object({ mapId: z.string() }),
);

export const changeRoleEndpoint = defineEndpoint(
  'changeRole',
  memberRequestSchema.extend({ role: memberRoleSchema }),
  emptySchema,
);

/** The owner removes a member. A member leaves by passing their own `userId`. */
export const removeMemberEndpoint = defineEndpoint('removeMember', memberRequestSchema, emptySchema);

export const publishMapEndpoint = defineEndpoint(
  'publishMap',
  mapRequestSchema,
  z.object({ slug: slugSchema }),
);

export const unpublishMapEndpoint = defineEndpoint('unpublishMap', mapRequestSchema, emptySchema);

/** A connection id is two topic ids and a separator. */
const cursorIdSchema = z
  .string()
  .regex(/^(?!__.*__$)[\w-]{1,257}$/)
  .nullish();

export const getPublicMapEndpoint = defineEndpoint(
  'getPublicMap',
  z.object({ slug: slugSchema, afterTopicId: cursorIdSchema, afterConnectionId: cursorIdSchema }),
  publicMapPageSchema,
);
