import { randomBytes } from 'node:crypto';

import { readSettings, type Settings } from '@/functions/src/shared/settings';

import { APP_URL, LOOPBACK_HOST, PORTS } from './addresses';

export function createDevSettings(): Settings {
  return readSettings({
    SIGN_IN_CODE_SECRET: process.env.SIGN_IN_CODE_SECRET ?? randomBytes(32).toString('hex'),
    // Every caller of the dev backend has the same network address.
    SIGN_IN_REQUESTS_PER_HOUR: '10000',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    MAIL_FROM: 'Offshoot <hello@offshoot.example>',
    SUPPORT_EMAIL: 'support@offshoot.example',
    WEB_URL: APP_URL,
    PASSKEY_RP_ID: 'localhost',
    PASSKEY_ORIGINS: APP_URL,
  });
}
