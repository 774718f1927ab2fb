import { createTransport } from 'nodemailer';

import type { Settings } from './settings';

/** nodemailer's defaults are minutes, and the app stops waiting for a reply after 15 s. */
const SMTP_TIMEOUTS_MS = { connectionTimeout: 5_000, greetingTimeout: 10_000, socketTimeout: 10_000 };
const ADDRESS_PATTERN = /\S+@\S+/g;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo?: string;
  priority?: 'high' | 'normal';
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(settings: Settings): Mailer {
  return {
    async send(message) {
      try {
        const transport = createTransport({ url: settings.smtpUrl, ...SMTP_TIMEOUTS_MS });
        await transport.sendMail({ ...message, from: settings.mailFrom });
      } catch (error) {
        // `error` quotes the recipient in its message and its properties, so it must not reach the logs.
        throw new Error(`sendMail failed: ${String(error).replace(ADDRESS_PATTERN, '[address]')}`);
      }
    },
  };
}
