export interface Settings {
  /** Key of the HMAC under which sign-in codes are stored. */
  readonly codeSecret: string;
  readonly smtpUrl: string;
  readonly mailFrom: string;
  readonly supportEmail: string;
  /** Origin of the hosted web app, without a trailing slash. Links in mail point to it. */
  readonly webUrl: string;
  readonly passkeyRpId: string;
  /** The web origin, which iOS also reports, and one android:apk-key-hash origin per signing key. */
  readonly passkeyOrigins: string[];
  /** How many sign-ins one network address may start in an hour. */
  readonly signInRequestsPerHour: number;
}

const MIN_SECRET_LENGTH = 32;
const DEFAULT_SIGN_IN_REQUESTS_PER_HOUR = 60;

/** Settings that are stored in Secret Manager, not in the environment file. */
export const SECRET_NAMES = ['SIGN_IN_CODE_SECRET', 'SMTP_URL'];

/** Values are read on use, because secrets are absent while the Firebase CLI loads the code for a deploy. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const requireSetting = (name: string): string => {
    const value = environment[name]?.trim();
    if (!value) throw new Error(`Missing required setting ${name}; see docs/deploying.md`);
    return value;
  };
  return {
    get codeSecret() {
      const secret = requireSetting('SIGN_IN_CODE_SECRET');
      if (secret.length >= MIN_SECRET_LENGTH) return secret;
      throw new Error(`SIGN_IN_CODE_SECRET must have at least ${MIN_SECRET_LENGTH} characters`);
    },
    get smtpUrl() {
      return requireSetting('SMTP_URL');
    },
    get mailFrom() {
      return requireSetting('MAIL_FROM');
    },
    get supportEmail() {
      return requireSetting('SUPPORT_EMAIL');
    },
    get webUrl() {
      return new URL(requireSetting('WEB_URL')).origin;
    },
    get passkeyRpId() {
      return requireSetting('PASSKEY_RP_ID');
    },
    get passkeyOrigins() {
      return requireSetting('PASSKEY_ORIGINS').split(/\s*,\s*/);
    },
    get signInRequestsPerHour() {
      const count = Number(environment.SIGN_IN_REQUESTS_PER_HOUR || DEFAULT_SIGN_IN_REQUESTS_PER_HOUR);
      if (Number.isInteger(count) && count > 0) return count;
      throw new Error('SIGN_IN_REQUESTS_PER_HOUR must be a positive integer');
    },
  };
}
