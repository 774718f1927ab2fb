import type { ReactElement } from 'react';

import { colors } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Avatar } from '@/src/components/Avatar';
import { ListRow } from '@/src/components/ListRow';
import {
  cancelInvitationEndpoint,
  inviteMemberEndpoint,
  resendInvitationEndpoint,
} from '@/src/lib/model/api/sharing';
import type { Invitation } from '@/src/lib/model/sharing/invitations';
import { formatAddress } from '@/src/lib/model/sharing/members';
import { useSharingMutation } from '@/src/lib/sharing/useSharingMutation';

import { RoleButton } from './RoleButton';

export function InvitationRow({
  mapId,
  invitation,
}: {
  mapId: string;
  invitation: Invitation;
}): ReactElement {
  const email = invitation.inviteEmail;
  const roleChange = useSharingMutation(inviteMemberEndpoint);
  const resend = useSharingMutation(resendInvitationEndpoint, `Sent the invitation to ${email} again.`);
  const cancellation = useSharingMutation(cancelInvitationEndpoint, 'Invitation cancelled.');
  const isBusy = roleChange.isPending || resend.isPending || cancellation.isPending;
  const resendInvitation = (): void => resend.mutate({ mapId, email });
  return (
    <ListRow
      title={formatAddress(email)}
      aria-label={`Resend the invitation to ${email}`}
      disabled={isBusy}
      onPress={resendInvitation}
      leading={<Avatar name={email} color={colors.inactiveIcon} />}
      action={
        <RoleButton
          personName={email}
          role={invitation.role}
          busy={isBusy}
          onChangeRole={(role) => roleChange.mutate({ mapId, email, role })}
          menuItems={[
            { label: 'Resend invitation', icon: 'mail-outline', onPress: resendInvitation },
            {
              label: 'Cancel invitation',
              icon: 'close-circle-outline',
              destructive: true,
              onPress: () => cancellation.mutate({ mapId, email }),
            },
          ]}
        />
      }
    >
      <AppText variant="caption" tone="secondary">
        Invited ·{' '}
        <AppText variant="caption" tone="accent">
          Resend
        </AppText>
      </AppText>
    </ListRow>
  );
}
