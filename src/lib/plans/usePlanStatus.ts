import { useProfile } from '@/src/lib/account/useProfile';
import { getEffectivePlan, getTrialDaysLeft, type Plan } from '@/src/lib/model/plans';

import { useServerTimeValue } from './serverClock';

export interface PlanStatus {
  plan: Plan;
  /** Of the running trial, or of the trial on offer. */
  trialDaysLeft: number;
  canStartTrial: boolean;
}

/** The plan in effect on server time. Undefined until the profile has loaded. */
export function usePlanStatus(): PlanStatus | undefined {
  const profile = useProfile();
  const plan = useServerTimeValue((now) => profile && getEffectivePlan(profile, now));
  const trialDaysLeft = useServerTimeValue((now) => (profile ? getTrialDaysLeft(profile, now) : 0));
  if (!profile || !plan) return undefined;
  return {
    plan,
    trialDaysLeft,
    canStartTrial: plan === 'basic' && profile.trialEndsAt === null && trialDaysLeft > 0,
  };
}

/** Basic until the profile has loaded. */
export function usePlan(): Plan {
  return usePlanStatus()?.plan ?? 'basic';
}
