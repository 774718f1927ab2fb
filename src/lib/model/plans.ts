import { LIMITS } from '@/constants/limits';

export const PLANS = ['basic', 'trial', 'personal', 'pro'] as const;
export type Plan = (typeof PLANS)[number];

/** Fields of users/{uid}, with timestamps as epoch milliseconds. `periodEnd` mirrors the subscription's. */
export interface PlanState {
  plan: Plan;
  trialEndsAt: number | null;
  periodEnd: number | null;
}

/** Derived from the end dates, so that a late scheduled job never extends a trial or a subscription. */
export function getEffectivePlan(state: PlanState, now: number): Plan {
  const isPaidPlan = state.plan === 'personal' || state.plan === 'pro';
  if (isPaidPlan && state.periodEnd !== null && now < state.periodEnd) return state.plan;
  return state.trialEndsAt !== null && now < state.trialEndsAt ? 'trial' : 'basic';
}

export function canCreateMap(plan: Plan, ownedMapCount: number): boolean {
  return plan !== 'basic' || ownedMapCount < LIMITS.basicMapCount;
}

export function canExport(plan: Plan): boolean {
  return plan !== 'basic';
}
