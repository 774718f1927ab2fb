import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { CODE_RULES, type AccountRefusal } from '@/src/lib/model/api/account';

/** The codes and counters of one address. Times are epoch milliseconds. */
export interface CodeState {
  codes: { hash: string; sentAt: number }[];
  sendTimes: number[];
  resendAllowedAt: number;
  /** Wrong entries that count towards CODE_RULES.maxFailures. */
  failureCount: number;
  /** Wrong entries that count towards CODE_RULES.maxFailuresPerDay. */
  failureTimes: number[];
}

/** `state` must be stored even when there is a refusal. */
export interface CodeTransition {
  state: CodeState;
  refusal?: AccountRefusal;
}

export const INITIAL_CODE_STATE: CodeState = {
  codes: [],
  sendTimes: [],
  resendAllowedAt: 0,
  failureCount: 0,
  failureTimes: [],
};

function pruneState(state: CodeState, now: number): CodeState {
  return {
    ...state,
    // An expired code is kept for an hour, so that entering it is reported as expired, not as wrong.
    codes: state.codes.filter(({ sentAt }) => now - sentAt < millisecondsInHour),
    sendTimes: state.sendTimes.filter((time) => now - time < millisecondsInHour),
    failureTimes: state.failureTimes.filter((time) => now - time < millisecondsInDay),
  };
}

function isPaused(state: CodeState): boolean {
  return state.failureTimes.length >= CODE_RULES.maxFailuresPerDay;
}

function isExhausted(state: CodeState): boolean {
  return state.failureCount >= CODE_RULES.maxFailures;
}

function getLockout(state: CodeState): AccountRefusal | undefined {
  if (isPaused(state)) return 'codes-paused';
  return isExhausted(state) ? 'too-many-tries' : undefined;
}

export function addCode(storedState: CodeState, hash: string, now: number): CodeTransition {
  const state = pruneState(storedState, now);
  if (isPaused(state)) return { state, refusal: 'codes-paused' };
  if (now < state.resendAllowedAt) return { state, refusal: 'resend-too-soon' };
  if (state.sendTimes.length >= CODE_RULES.maxSendsPerHour) return { state, refusal: 'too-many-codes' };
  return {
    state: {
      ...state,
      codes: [...state.codes, { hash, sentAt: now }],
      sendTimes: [...state.sendTimes, now],
      resendAllowedAt: now + CODE_RULES.resendDelayMs,
      failureCount: isExhausted(state) ? 0 : state.failureCount,
    },
  };
}

/** Reverts the addCode call made at `sentAt`, so that undelivered mail counts toward no limit. */
export function removeCode(state: CodeState, sentAt: number): CodeState {
  return {
    ...state,
    codes: state.codes.filter((code) => code.sentAt !== sentAt),
    sendTimes: state.sendTimes.filter((time) => time !== sentAt),
    resendAllowedAt: 0,
  };
}

export function checkCode(storedState: CodeState, hash: string, now: number): CodeTransition {
  const state = pruneState(storedState, now);
  const lockout = getLockout(state);
  if (lockout) return { state, refusal: lockout };

  const validCodes = state.codes.filter(({ sentAt }) => now - sentAt < CODE_RULES.lifetimeMs);
  if (validCodes.length === 0) return { state, refusal: 'code-expired' };
  if (validCodes.some((code) => code.hash === hash)) {
    return { state: { ...state, codes: [], resendAllowedAt: 0, failureCount: 0 } };
  }

  const failedState = {
    ...state,
    failureCount: state.failureCount + 1,
    failureTimes: [...state.failureTimes, now],
  };
  const newLockout = getLockout(failedState);
  if (newLockout) return { state: { ...failedState, codes: [] }, refusal: newLockout };
  const isExpiredCode = state.codes.some((code) => code.hash === hash);
  return { state: failedState, refusal: isExpiredCode ? 'code-expired' : 'wrong-code' };
}
