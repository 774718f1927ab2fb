import { millisecondsInDay as DAY_MS } from 'date-fns/constants';

import { canCreateMap, getEffectivePlan, getTrialDaysLeft } from '@/src/lib/model/plans';

test.each([
  [{ plan: 'trial', trialEndsAt: 101, periodEnd: null }, 'trial'],
  [{ plan: 'trial', trialEndsAt: 100, periodEnd: null }, 'basic'],
  [{ plan: 'pro', trialEndsAt: 200, periodEnd: 101 }, 'pro'],
  [{ plan: 'pro', trialEndsAt: 200, periodEnd: 100 }, 'trial'],
  [{ plan: 'personal', trialEndsAt: null, periodEnd: 100 }, 'basic'],
] as const)('at now=100, %j is in effect %s', (state, expectedPlan) => {
  expect(getEffectivePlan(state, 100)).toBe(expectedPlan);
});

test.each([
  ['basic', 2, true],
  ['basic', 3, false],
  ['trial', 500, true],
] as const)('canCreateMap(%s, %i) is %s', (plan, ownedMapCount, expected) => {
  expect(canCreateMap(plan, ownedMapCount)).toBe(expected);
});

test.each([
  [-1, 14],
  [0.9, 14],
  [5, 9],
  [13.9, 1],
  [14, 0],
  [40, 0],
])('%d days after sign-up, the trial on offer has %i days left', (elapsedDays, expectedDays) => {
  expect(getTrialDaysLeft({ createdAt: 0, trialEndsAt: null }, elapsedDays * DAY_MS)).toBe(expectedDays);
});
