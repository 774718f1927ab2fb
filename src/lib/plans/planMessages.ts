import { TRIAL_DAYS } from '@/constants/limits';
import type { PlanRefusalReason } from '@/src/lib/model/api/plans';

export const PLAN_REFUSAL_MESSAGES: Record<PlanRefusalReason, string> = {
  'trial-used': 'This account has already had its trial.',
  'trial-window-closed': `The trial covers an account's first ${TRIAL_DAYS} days, and yours have passed.`,
  'billing-unavailable':
    "Offshoot can't confirm purchases at the moment. Contact support if you were charged.",
  'receipt-invalid': "The store didn't confirm that purchase. Contact support if you were charged.",
  'receipt-other-account':
    'That purchase belongs to another Offshoot account. Sign in to that account to use it.',
  'receipt-expired': 'That subscription has ended. Choose a plan to start a new one.',
};
