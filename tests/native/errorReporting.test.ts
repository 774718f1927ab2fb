import * as Sentry from '@sentry/react-native';

import { redactEvent, startErrorReporting } from '@/src/lib/errorReporting';

jest.mock('expo-constants', () => ({ expoConfig: { slug: 'offshoot', version: '1.2.3' } }));

beforeEach(() => jest.clearAllMocks());

test('Sentry stays off without a DSN', () => {
  startErrorReporting(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('Sentry starts with the release from expo-constants and redacts every event', () => {
  startErrorReporting('https://key@sentry.example/1');
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ release: 'offshoot@1.2.3', beforeSend: redactEvent, maxBreadcrumbs: 0 }),
  );
});

const stacktrace = { frames: [{ filename: 'index.js', lineno: 7 }] };
const event = {
  type: undefined,
  message: 'Secret plan',
  user: { email: 'sam@example.com' },
  request: { url: 'https://app.example/code?email=sam@example.com' },
  breadcrumbs: [{ message: 'Secret plan' }],
  extra: { topic: 'Secret plan' },
  exception: { values: [{ type: 'RangeError', value: 'Invalid topic "Secret plan"', stacktrace }] },
};

test('a redacted event contains no map text or address', () => {
  expect(JSON.stringify(redactEvent(event))).not.toMatch(/Secret plan|sam@example/);
});

test('a redacted event keeps the error type and stack', () => {
  expect(redactEvent(event).exception.values).toEqual([{ type: 'RangeError', stacktrace }]);
});
