import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { addCode, checkCode, INITIAL_CODE_STATE } from '@/functions/src/account/codeState';

const RESEND_DELAY_MS = 30_000;

let state;
let now;
beforeEach(() => {
  state = INITIAL_CODE_STATE;
  now = Date.UTC(2027, 0, 1);
  sendCode('first');
});

function applyTransition(transition) {
  state = transition.state;
  return transition.refusal ?? 'accepted';
}

function sendCode(hash) {
  return applyTransition(addCode(state, hash, now));
}

function resendCode(hash) {
  now += RESEND_DELAY_MS;
  return sendCode(hash);
}

function enterCode(hash) {
  return applyTransition(checkCode(state, hash, now));
}

function enterWrongCodes(count) {
  return Array.from({ length: count }, () => enterCode('wrong'));
}

describe('sending', () => {
  test('a resend is refused within 30 s', () => {
    now += RESEND_DELAY_MS - 1;
    expect(sendCode('second')).toBe('resend-too-soon');
  });

  test('a resend does not cancel the earlier code', () => {
    resendCode('second');
    expect(enterCode('first')).toBe('accepted');
  });

  test('a successful sign-in lifts the resend delay', () => {
    enterCode('first');
    expect(sendCode('second')).toBe('accepted');
  });

  test('the sixth code within an hour is refused', () => {
    expect(['2', '3', '4', '5', '6'].map(resendCode).slice(-2)).toEqual(['accepted', 'too-many-codes']);
  });

  test('the hourly limit ends after an hour', () => {
    ['2', '3', '4', '5'].forEach(resendCode);
    now += millisecondsInHour;
    expect(sendCode('6')).toBe('accepted');
  });
});

describe('entering', () => {
  test.each([
    [10 * millisecondsInMinute - 1, 'accepted'],
    [10 * millisecondsInMinute, 'code-expired'],
  ])('after %i ms the outcome is %s', (delayMs, expected) => {
    now += delayMs;
    expect(enterCode('first')).toBe(expected);
  });

  test('an expired code is reported as expired while a newer one is valid', () => {
    now += 10 * millisecondsInMinute;
    sendCode('second');
    expect(enterCode('first')).toBe('code-expired');
  });

  test('using one code ends the others', () => {
    resendCode('second');
    enterCode('second');
    expect(enterCode('first')).toBe('code-expired');
  });

  test('the right code works after four wrong tries', () => {
    enterWrongCodes(4);
    expect(enterCode('first')).toBe('accepted');
  });

  test('resending does not reset the count of five', () => {
    enterWrongCodes(4);
    resendCode('second');
    expect(enterCode('wrong')).toBe('too-many-tries');
  });

  test('after five wrong tries only a new code works', () => {
    enterWrongCodes(5);
    resendCode('second');
    expect([enterCode('first'), enterCode('second')]).toEqual(['wrong-code', 'accepted']);
  });
});

describe('after 15 wrong tries across resends', () => {
  beforeEach(() => {
    for (const hash of ['2', '3', '4']) {
      resendCode(hash);
      enterWrongCodes(5);
    }
  });

  test('entering is paused', () => {
    expect(enterCode('4')).toBe('codes-paused');
  });

  test('sending is still paused after 23 hours', () => {
    now += 23 * millisecondsInHour;
    expect(sendCode('5')).toBe('codes-paused');
  });

  test('codes work again after a day', () => {
    now += millisecondsInDay;
    sendCode('5');
    expect(enterCode('5')).toBe('accepted');
  });
});
