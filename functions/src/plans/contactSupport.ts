import { millisecondsInHour } from 'date-fns/constants';

import { isPaidPlan, PLAN_NAMES } from '@/src/lib/model/plans';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { composeMail } from '../shared/mailTemplate';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';
import { getUserPlan } from '../shared/users';

const SUPPORT_RATE_LIMIT: RateLimit = { name: 'support', maxCount: 5, windowMs: millisecondsInHour };

export async function contactSupport(
  context: ServerContext,
  { userId, user }: Caller,
  { message }: { message: string },
): Promise<void> {
  await consumeRateLimit(context, SUPPORT_RATE_LIMIT, userId);
  const plan = getUserPlan(user, context.clock.now());
  const isPriority = isPaidPlan(plan);
  // The subject holds no free text, so a sender cannot forge the priority tag.
  const mail = composeMail(context.settings.supportEmail, {
    subject: `${isPriority ? '[Priority] ' : ''}Support request from ${user.email}`,
    heading: 'Support request',
    paragraphs: [message],
    footnote: `${user.displayName} · ${user.email} · ${PLAN_NAMES[plan]} · user id ${userId}`,
  });
  await context.mailer.send({ ...mail, replyTo: user.email, priority: isPriority ? 'high' : 'normal' });
}
