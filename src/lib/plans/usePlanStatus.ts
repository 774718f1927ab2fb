import type { QueryClient } from '@tanstack/react-query';

import { readProfile, useProfile } from '@/src/lib/account/useProfile';
import { getEffectivePlan, getTrialDaysLeft, type Plan } from '@/src/lib/model/plans';

import { readServerTime, useServerTimeValue } from './serverClock';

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

/** The value of usePlan, for an event handler whose component need not render when it changes. */
export function readPlan(client: QueryClient): Plan {
  const profile = readProfile(client);
  return profile ? getEffectivePlan(profile, readServerTime(client)) : 'basic';
}
