import { millisecondsInDay } from 'date-fns/constants';

import { LIMITS, TRIAL_DAYS } from '@/constants/limits';

import { formatCount } from './text';

export const PLANS = ['basic', 'trial', 'personal', 'pro'] as const;
export type Plan = (typeof PLANS)[number];
export type PaidPlan = 'personal' | 'pro';

export const PLAN_NAMES: Record<Plan, string> = {
  basic: 'Basic',
  trial: 'Personal trial',
  personal: 'Personal',
  pro: 'Pro',
};

/** Fields of users/{uid}, with timestamps as epoch milliseconds. `periodEnd` mirrors the subscription's. */
export interface PlanState {
  plan: Plan;
  trialEndsAt: number | null;
  periodEnd: number | null;
}

export const SUBSCRIPTION_STATUSES = ['active', 'cancelled', 'expired'] as const;
/** A "cancelled" subscription runs to its `periodEnd` and does not renew. */
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export function isPaidPlan(plan: Plan): plan is PaidPlan {
  return plan === 'personal' || plan === 'pro';
}

/** Derived from the end dates, so that a late scheduled job never extends a trial or a subscription. */
export function getEffectivePlan(state: PlanState, now: number): Plan {
  if (isPaidPlan(state.plan) && state.periodEnd !== null && now < state.periodEnd) return state.plan;
  return state.trialEndsAt !== null && now < state.trialEndsAt ? 'trial' : 'basic';
}

export function canCreateMap(plan: Plan, ownedMapCount: number): boolean {
  return plan !== 'basic' || ownedMapCount < LIMITS.basicMapCount;
}

export function canExport(plan: Plan): boolean {
  return plan !== 'basic';
}

/** The trial is counted from sign-up, whenever it is started. */
export function getTrialEnd(accountCreatedAt: number): number {
  return accountCreatedAt + TRIAL_DAYS * millisecondsInDay;
}

/** Rounds up, and is 0 from `endsAt` on. */
export function getDaysLeft(endsAt: number, now: number): number {
  return Math.max(0, Math.ceil((endsAt - now) / millisecondsInDay));
}

/** Before the trial is started, the days that it would still run. */
export function getTrialDaysLeft(
  account: { createdAt: number; trialEndsAt: number | null },
  now: number,
): number {
  return Math.min(TRIAL_DAYS, getDaysLeft(account.trialEndsAt ?? getTrialEnd(account.createdAt), now));
}

export function formatMapUsage(plan: Plan, ownedMapCount: number): string {
  return plan === 'basic'
    ? `${ownedMapCount} of ${LIMITS.basicMapCount} maps`
    : `${formatCount(ownedMapCount, 'map')}, no limit`;
}
