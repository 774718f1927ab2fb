import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

/**
 * Rebuilds the event from an allowlist: error types, stack frames and device details.
 * Messages, URLs and breadcrumbs can quote map text or e-mail addresses, so they are left out.
 */
export function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map((exception) => ({
    type: exception.type,
    stacktrace: exception.stacktrace,
    mechanism: exception.mechanism && {
      type: exception.mechanism.type,
      handled: exception.mechanism.handled,
    },
  }));
  const contexts = { os: event.contexts?.os, device: { model: event.contexts?.device?.model } };
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts,
    exception: { values },
  };
}

export function startErrorReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    release: `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`,
    sendDefaultPii: false,
    // Native crash reports bypass beforeSend, so breadcrumbs must not be collected at all.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
}

/** For unexpected failures. Expected ones, such as being offline, get a message for the user instead. */
export function reportError(error: unknown): void {
  console.error(error);
  Sentry.captureException(error);
}
