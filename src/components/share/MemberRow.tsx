import type { ReactElement } from 'react';

import { Avatar } from '@/src/components/Avatar';
import { ListRow } from '@/src/components/ListRow';
import { useUserId } from '@/src/lib/account/session';
import { changeRoleEndpoint, removeMemberEndpoint } from '@/src/lib/model/api/sharing';
import type { MapInfo, Member } from '@/src/lib/model/mapInfo';
import { getMemberColor } from '@/src/lib/model/people';
import { formatAddress } from '@/src/lib/model/sharing/members';
import { confirmAction } from '@/src/lib/overlays/dialogs';
import { useSharingMutation } from '@/src/lib/sharing/useSharingMutation';

import { RoleButton, RoleLabel } from './RoleButton';

function MemberMenuButton({ mapId, member }: { mapId: string; member: Member }): ReactElement {
  const { userId, displayName } = member;
  const roleChange = useSharingMutation(changeRoleEndpoint);
  const removal = useSharingMutation(removeMemberEndpoint, `Removed ${displayName}.`);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message: 'They lose access right away and their open tasks are unassigned. What they added stays.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) removal.mutate({ mapId, userId });
  }

  return (
    <RoleButton
      personName={displayName}
      role={member.role}
      busy={roleChange.isPending || removal.isPending}
      onChangeRole={(role) => roleChange.mutate({ mapId, userId, role })}
      menuItems={[
        {
          label: 'Remove from map',
          icon: 'person-remove-outline',
          destructive: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}

interface MemberRowProps {
  map: MapInfo;
  member: Member;
  isPresent: boolean;
}

export function MemberRow({ map, member, isPresent }: MemberRowProps): ReactElement {
  const userId = useUserId();
  const isSelf = member.userId === userId;
  const canManage = map.ownerId === userId && !isSelf;
  return (
    <ListRow
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      caption={isPresent ? 'Here now' : formatAddress(member.inviteEmail)}
      leading={
        <Avatar name={member.displayName} color={getMemberColor(member.userId, map.memberIds, userId)} />
      }
      trailing={!canManage && <RoleLabel role={member.role} />}
      action={canManage && <MemberMenuButton mapId={map.id} member={member} />}
    />
  );
}
