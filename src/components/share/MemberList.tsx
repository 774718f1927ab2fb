import type { ReactElement } from 'react';

import { Card } from '@/src/components/Card';
import { Section } from '@/src/components/Section';
import { SkeletonRows } from '@/src/components/SkeletonRows';
import { useEditorState, useSessionStatus } from '@/src/lib/editor/editorContext';
import type { MapInfo } from '@/src/lib/model/mapInfo';
import type { Invitation } from '@/src/lib/model/sharing/invitations';
import { useMembers } from '@/src/lib/sharing/useMembers';

import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  map: MapInfo;
  invitations?: Invitation[];
}

export function MemberList({ map, invitations = [] }: MemberListProps): ReactElement | null {
  const peers = useEditorState((state) => state.peers);
  const members = useMembers(map.id);
  const isOffline = useSessionStatus((status) => status.isOffline);
  if (members.length === 0) return isOffline ? null : <SkeletonRows label="Loading members" rowCount={2} />;
  return (
    <Section title="Members">
      <Card>
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            map={map}
            member={member}
            isPresent={peers.some(({ userId }) => userId === member.userId)}
          />
        ))}
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.inviteEmail} mapId={map.id} invitation={invitation} />
        ))}
      </Card>
    </Section>
  );
}
