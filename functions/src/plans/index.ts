import { onSchedule } from 'firebase-functions/scheduler';

import {
  contactSupportEndpoint,
  getServerTimeEndpoint,
  recordPurchaseEndpoint,
  startTrialEndpoint,
} from '@/src/lib/model/api/plans';

import { createCallable } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import type { FunctionsByName } from '../shared/functionTypes';
import { contactSupport } from './contactSupport';
import { recheckSubscriptions } from './recheckSubscriptions';
import { recordPurchase } from './recordPurchase';
import { expireTrials, startTrial } from './trial';

export function createPlanFunctions(context: ServerContext): FunctionsByName {
  return {
    getServerTime: createCallable(context, getServerTimeEndpoint, async ({ clock }) => ({
      serverTime: clock.now(),
    })),
    startTrial: createCallable(context, startTrialEndpoint, startTrial),
    recordPurchase: createCallable(context, recordPurchaseEndpoint, recordPurchase),
    contactSupport: createCallable(context, contactSupportEndpoint, contactSupport),
    expireTrials: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      expireTrials(context),
    ),
    recheckSubscriptions: onSchedule({ schedule: 'every 10 minutes', timeoutSeconds: 540 }, () =>
      recheckSubscriptions(context),
    ),
  };
}
