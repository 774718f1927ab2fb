import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { LoadingState } from '@/src/components/LoadingState';
import { Screen } from '@/src/components/Screen';
import { useProfile } from '@/src/lib/account/useProfile';
import { useSignOut } from '@/src/lib/account/useSignOut';
import { useInvitationLink } from '@/src/lib/sharing/useInvitationLink';

const MY_MAPS_ACTION = { label: 'Go to My Maps', onPress: (): void => router.dismissTo('/') };

function OtherAccountState(): ReactElement {
  const profile = useProfile();
  const signOut = useSignOut({ keepRoute: true });
  const currentAccount = profile ? `You're signed in as ${profile.email}. ` : '';
  return (
    <EmptyState
      headline="This invitation is for another account"
      accentSuffix="another account"
      message={`${currentAccount}To open the map, sign in with the address that received the invitation.`}
      action={{ label: 'Switch account', onPress: signOut.run }}
    >
      <Button {...MY_MAPS_ACTION} variant="link" size="compact" />
    </EmptyState>
  );
}

export function InvitationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { state, retry } = useInvitationLink(id);
  if (state.phase === 'accepted') return <Redirect href={`/map/${state.mapId}`} />;
  return (
    <Screen kind="stack" title="Invitation">
      {state.phase === 'loading' && <LoadingState message="Opening your invitation" />}
      {state.phase === 'other-account' && <OtherAccountState />}
      {state.phase === 'unavailable' && (
        <EmptyState
          headline={'This invitation is\nno longer open'}
          accentSuffix="no longer open"
          message="It was cancelled, or the map was deleted. Ask the map's owner to invite you again."
          action={MY_MAPS_ACTION}
        />
      )}
      {state.phase === 'failed' && (
        <EmptyState
          headline={"Couldn't open\nyour invitation"}
          accentSuffix="your invitation"
          message={state.message}
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </Screen>
  );
}
