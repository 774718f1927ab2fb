import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useSession } from '@/src/lib/account/session';
import { clearSignInProgress, useSignInProgress } from '@/src/lib/account/signInProgress';
import { useProfileQuery } from '@/src/lib/account/useProfile';
import { useSignOut } from '@/src/lib/account/useSignOut';

import { Button } from '../Button';
import { Screen } from '../Screen';
import { SkeletonRows } from '../SkeletonRows';
import { AuthPage } from './AuthPage';
import { DeletionPendingPage } from './DeletionPendingPage';
import { FirstRunGate } from './FirstRunGate';

/** Continues to the screen that was opened while signed out. */
function LinkTargetRedirect(): null {
  useEffect(() => {
    const { linkTarget } = useSignInProgress.getState();
    clearSignInProgress();
    if (linkTarget) router.navigate(linkTarget);
  }, []);
  return null;
}

function SignOutPage({ headline, message }: { headline: string; message: string }): ReactElement {
  const signOut = useSignOut();
  return (
    <AuthPage headline={headline} message={message}>
      <Button label="Sign out" variant="secondary" onPress={signOut.run} />
    </AuthPage>
  );
}

/** Shows a signed-in user whatever has to come before the screen that they asked for. */
export function AccountGate({ children }: { children: ReactNode }): ReactElement {
  const { data: profile, status } = useProfileQuery();
  const isNewSignIn = useSession((session) => session.isNewSignIn);

  if (profile === null) {
    return (
      <SignOutPage
        headline="This account was deleted"
        message="Sign out to remove its data from this device."
      />
    );
  }
  // A restored session never waits for the network, even when its cached profile is missing.
  if (profile === undefined && isNewSignIn) {
    return status === 'connecting' ? (
      <Screen kind="tab">
        <SkeletonRows label="Loading your account" />
      </Screen>
    ) : (
      <SignOutPage
        headline="Couldn't load your account"
        message="Check your connection. We'll keep trying."
      />
    );
  }
  if (profile?.deleteAt) return <DeletionPendingPage deleteAt={profile.deleteAt} />;
  return (
    <FirstRunGate profile={profile}>
      {children}
      <LinkTargetRedirect />
    </FirstRunGate>
  );
}
