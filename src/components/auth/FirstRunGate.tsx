import { useState, type ReactNode } from 'react';

import { useIsPasskeySupported } from '@/src/lib/account/usePasskeys';
import type { Profile } from '@/src/lib/model/profile';

import { TrialOffer } from '../plans/TrialOffer';
import { NamePage } from './NamePage';
import { PasskeyOffer } from './PasskeyOffer';

interface FirstRunGateProps {
  profile: Profile | undefined;
  children: ReactNode;
}

/** An account without a name is new: it is asked for one, and then sees each offer once. */
export function FirstRunGate({ profile, children }: FirstRunGateProps): ReactNode {
  const [nextOffer, setNextOffer] = useState<'passkey' | 'trial' | null>(null);
  const isPasskeySupported = useIsPasskeySupported(nextOffer !== null);

  if (profile?.displayName === '') {
    if (nextOffer === null) setNextOffer('passkey');
    return <NamePage profile={profile} />;
  }
  if (nextOffer === 'passkey' && isPasskeySupported)
    return <PasskeyOffer onDone={() => setNextOffer('trial')} />;
  if (nextOffer !== null) return <TrialOffer onDone={() => setNextOffer(null)} />;
  return children;
}
