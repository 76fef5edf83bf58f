import {
  acknowledgePurchase,
  CHECK_JOB_NAME,
  checkDueSubscriptions,
  checkSubscription,
} from '../services/entitlement/subscriptionChecks.js';
import { ACKNOWLEDGE_JOB_NAME } from '../services/entitlement/subscriptionState.js';

export const ENTITLEMENT_JOBS = [
  { name: 'check_due_subscriptions', run: checkDueSubscriptions, schedule: '* * * * *' },
  { name: CHECK_JOB_NAME, run: checkSubscription },
  { name: ACKNOWLEDGE_JOB_NAME, run: acknowledgePurchase },
];
