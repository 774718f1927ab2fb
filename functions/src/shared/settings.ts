export interface Settings {
  /** Key of the HMAC under which sign-in codes are stored. */
  readonly codeSecret: string;
  readonly smtpUrl: string;
  readonly mailFrom: string;
  readonly supportEmail: string;
  /** Origin of the hosted web app, without a trailing slash. Links in mail point to it. */
  readonly webUrl: string;
  readonly passkeyRpId: string;
  readonly passkeyOrigins: string[];
}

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
      return requireSetting('SIGN_IN_CODE_SECRET');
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
  };
}
