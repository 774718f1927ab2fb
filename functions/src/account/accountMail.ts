import * as logger from 'firebase-functions/logger';

import { CODE_LIFETIME_MINUTES } from '@/src/lib/model/api/account';

import type { ServerContext } from '../shared/context';
import { composeMail, type MailContent } from '../shared/mailTemplate';
import type { Settings } from '../shared/settings';

const CODE_VALIDITY = `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`;
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

/** For mail about a change that is already stored: a failure is logged and does not fail the call. */
export async function sendNotification(
  { mailer }: ServerContext,
  to: string,
  content: MailContent,
): Promise<void> {
  try {
    await mailer.send(composeMail(to, content));
  } catch (error) {
    logger.error('Sending a notification failed', error);
  }
}

export function buildSignInCodeMail(code: string): MailContent {
  return {
    subject: `${code} is your Offshoot sign-in code`,
    heading: 'Your sign-in code',
    paragraphs: [`Enter this code in Offshoot. ${CODE_VALIDITY}`],
    code,
    footnote:
      "Didn't ask for it? You can ignore this mail. Never share the code: we will never ask you for it.",
  };
}

export function buildEmailChangeCodeMail(code: string): MailContent {
  return {
    subject: `${code} confirms your new Offshoot address`,
    heading: 'Confirm your new address',
    paragraphs: [`Enter this code in Offshoot to move your account to this address. ${CODE_VALIDITY}`],
    code,
    footnote: "Didn't ask for it? You can ignore this mail, and nothing will change.",
  };
}

export function buildEmailChangedMail(newEmail: string, settings: Settings): MailContent {
  return {
    subject: 'Your Offshoot address was changed',
    heading: 'Your address was changed',
    paragraphs: [`Your Offshoot account now uses ${newEmail}. This address no longer signs in to it.`],
    footnote: `If this wasn't you, write to ${settings.supportEmail} straight away.`,
  };
}

export function buildDeletionScheduledMail(deleteAt: number, settings: Settings): MailContent {
  return {
    subject: 'Your Offshoot account will be deleted',
    heading: 'Your account will be deleted',
    paragraphs: [
      `On ${DATE_FORMAT.format(deleteAt)} UTC we will delete your account and every map you own, with their files and public links.`,
      'Changed your mind? Sign in before then and choose to keep your account.',
    ],
    action: { label: 'Open Offshoot', url: settings.webUrl },
    footnote: 'A subscription from the App Store or Google Play must be cancelled separately, in that store.',
  };
}

export function buildOwnerLeavingMail(
  ownerName: string,
  mapTitles: string[],
  deleteAt: number,
  settings: Settings,
): MailContent {
  return {
    subject: `Maps that ${ownerName} shared with you will be deleted`,
    heading: 'Shared maps will be deleted',
    paragraphs: [
      `${ownerName} is deleting their Offshoot account. Unless they change their mind, these maps go with it on ${DATE_FORMAT.format(deleteAt)} UTC:`,
      mapTitles.map((title) => `• ${title}`).join('\n'),
      'To keep one, duplicate it from My Maps before then.',
    ],
    action: { label: 'Open Offshoot', url: settings.webUrl },
  };
}
