export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** Origin of the hosted web app, without a trailing slash. Public links point to it. */
  webUrl: string;
  fullProductUrl?: string;
  sentryDsn?: string;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`Missing required setting ${name}; see .env.example`);
  return value.trim();
}

/** Expo inlines only literal `process.env.EXPO_PUBLIC_…` expressions, hence the repeated names. */
export function readAppConfig(): AppConfig {
  return {
    firebase: {
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    webUrl: new URL(requireSetting('EXPO_PUBLIC_WEB_URL', process.env.EXPO_PUBLIC_WEB_URL)).origin,
    fullProductUrl: process.env.EXPO_PUBLIC_FULL_PRODUCT_URL || undefined,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
  };
}
