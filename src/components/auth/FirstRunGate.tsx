import { useState, type ReactNode } from 'react';

import { useIsPasskeySupported } from '@/src/lib/account/usePasskeys';
import { useProfile } from '@/src/lib/account/useProfile';

import { TrialOffer } from '../plans/TrialOffer';
import { NamePage } from './NamePage';
import { PasskeyOffer } from './PasskeyOffer';

type Step = 'name' | 'passkey' | 'trial' | 'done';

/** An account without a name is new: it is asked for one, and then sees each offer once. */
export function FirstRunGate({ children }: { children: ReactNode }): ReactNode {
  const profile = useProfile();
  const isPasskeySupported = useIsPasskeySupported();
  const [step, setStep] = useState<Step | null>(null);
  if (step === null && profile?.displayName === '') setStep('name');

  if (profile && step === 'name') {
    return <NamePage profile={profile} onDone={() => setStep(isPasskeySupported ? 'passkey' : 'trial')} />;
  }
  if (step === 'passkey') return <PasskeyOffer onDone={() => setStep('trial')} />;
  if (step === 'trial') return <TrialOffer onDone={() => setStep('done')} />;
  return children;
}
