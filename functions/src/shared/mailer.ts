import { createTransport } from 'nodemailer';

import type { Settings } from './settings';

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
      await createTransport(settings.smtpUrl).sendMail({ ...message, from: settings.mailFrom });
    },
  };
}
