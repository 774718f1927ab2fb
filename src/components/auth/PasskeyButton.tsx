import type { ReactElement } from 'react';

import { SIGN_IN_FAILURE_TITLE, signInWithPasskey } from '@/src/lib/account/signIn';
import { useAccountAction } from '@/src/lib/account/useAccountAction';
import { useIsPasskeySupported } from '@/src/lib/account/usePasskeys';

import { Button } from '../Button';
import { FailureNotice } from './FailureNotice';

interface PasskeyButtonProps {
  /** Restricts the sign-in to this address's account. */
  email?: string;
  onSignedIn?: () => void;
}

/** Renders nothing where passkeys cannot work. */
export function PasskeyButton({ email, onSignedIn }: PasskeyButtonProps): ReactElement | null {
  const isSupported = useIsPasskeySupported();
  const signIn = useAccountAction(async () => {
    if (await signInWithPasskey(email ?? null)) onSignedIn?.();
  });
  if (!isSupported) return null;
  return (
    <>
      <Button
        label="Use a passkey"
        icon="finger-print-outline"
        variant="secondary"
        busy={signIn.isPending}
        onPress={signIn.run}
      />
      <FailureNotice title={SIGN_IN_FAILURE_TITLE} action={signIn} />
    </>
  );
}
