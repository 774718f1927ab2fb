import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { Sheet } from '@/src/components/Sheet';
import { useSessionStatus } from '@/src/lib/editor/editorContext';
import { useMapActions } from '@/src/lib/maps/useMapActions';
import type { MapInfo } from '@/src/lib/model/mapInfo';
import { useInvitations } from '@/src/lib/sharing/useInvitations';

import { InviteForm } from './InviteForm';
import { MemberList } from './MemberList';
import { PublicLinkSection } from './PublicLinkSection';

interface ContentProps {
  map: MapInfo;
}

function OwnerContent({ map }: ContentProps): ReactElement {
  const invitations = useInvitations(map.id);
  return (
    <>
      <InviteForm />
      <MemberList map={map} invitations={invitations} />
      <PublicLinkSection map={map} />
    </>
  );
}

function MemberContent({ map }: ContentProps): ReactElement {
  const { leaveMap } = useMapActions();
  const leave = useMutation({ mutationFn: () => leaveMap(map) });
  return (
    <>
      <AppText tone="secondary">Only the owner can invite people, change roles or publish this map.</AppText>
      <MemberList map={map} />
      <PublicLinkSection map={map} />
      <Button
        label="Leave map"
        icon="exit-outline"
        variant="dangerLink"
        size="compact"
        busy={leave.isPending}
        onPress={leave.mutate}
      />
    </>
  );
}

interface ShareSheetProps {
  onClose: () => void;
}

export function ShareSheet({ onClose }: ShareSheetProps): ReactElement {
  const map = useSessionStatus((status) => status.map);
  const isOwner = useSessionStatus(({ role }) => role === 'owner');
  const isOffline = useSessionStatus((status) => status.isOffline);
  const Content = isOwner ? OwnerContent : MemberContent;
  return (
    <Sheet title="Share" onClose={onClose}>
      {isOffline && (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          title="You're offline"
          message="Reconnect to change who can open this map."
        />
      )}
      {map && <Content map={map} />}
    </Sheet>
  );
}
