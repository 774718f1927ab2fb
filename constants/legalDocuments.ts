import { ACCOUNT_DELETION_GRACE_DAYS, LIMITS, TRASH_RETENTION_DAYS, TRIAL_DAYS } from './limits';

interface LegalDocument {
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

const TERMS: LegalDocument = {
  summary: 'By creating an account or using Offshoot, you agree to these terms.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'An account is free and needs an e-mail address that you control. Anyone who can read your mail or use your passkeys can sign in as you, so keep them safe.',
      ],
    },
    {
      heading: 'Your maps',
      paragraphs: [
        'What you make is yours. You allow us to store it, sync it and show it to the people you choose, and nothing more.',
        "What you add to someone else's map becomes part of that map. Its owner can change, publish or delete it, and it stays there if you leave.",
      ],
    },
    {
      heading: 'Fair use',
      paragraphs: [
        "Don't store or publish anything unlawful or anything you have no right to share. Don't send unwanted invitations, disrupt the service or try to reach other people's data. We may remove content or close accounts that do.",
      ],
    },
    {
      heading: 'Plans',
      paragraphs: [
        `Basic is free and holds ${LIMITS.basicMapCount} maps of your own. The trial can be started once, ends ${TRIAL_DAYS} days after you sign up and never charges you.`,
        'Personal and Pro are billed by your app store, and renew until you cancel them there. When a plan ends, all your maps stay editable.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: [
        `You can delete your account in Account at any time, and have ${ACCOUNT_DELETION_GRACE_DAYS} days to change your mind. That does not cancel a store subscription.`,
      ],
    },
    {
      heading: 'What we can promise',
      paragraphs: [
        "We work to keep Offshoot available and your maps safe, but provide it as it is, without a guarantee that it's free of faults. Nothing here limits the rights that the law gives you.",
        'For questions, use Contact support in Account.',
      ],
    },
  ],
};

const PRIVACY: LegalDocument = {
  summary:
    "Offshoot stores what it needs to keep your maps and share them as you choose. It has no advertising or tracking, and we don't sell your data.",
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        "Your account: your address, name, sign-up date and plan. For a subscription we keep the store's receipt, never your card details.",
        "Your maps: topics, notes, links, tasks, connections and files, who last changed each and when, and text that a teammate's edit replaced. They are not end-to-end encrypted.",
        'Sharing: who is on each map and in which role, the addresses you invite, when you last had a map open and which topic you had selected.',
        'Passkeys: the public key, the kind of device, and when it was added and last used. Your fingerprint or face never leaves your device.',
        'Protection against abuse: keyed hashes of sign-in codes and of your network address, with counts of recent tries, for about a day.',
      ],
    },
    {
      heading: 'On your device',
      paragraphs: [
        'To work offline, the app keeps your session, profile, tasks, copies of your maps and files, and any unsent changes. Signing out removes them.',
        'It uses your photos, camera or documents only when you attach, import or save something.',
      ],
    },
    {
      heading: 'Who sees it',
      paragraphs: [
        "Members of a map see all that is on it, and each other's names and addresses. People you invite see your name, your address and the map's title.",
        "Anyone with a published map's link sees its title, topics, styling, connections and slide order. They never see notes, links, tasks, files, names or addresses.",
      ],
    },
    {
      heading: 'Who handles it for us',
      paragraphs: [
        'Google Firebase runs our sign-in, database and servers, and logs requests with their network addresses. Our mail and file storage providers deliver our mail and hold attached files. Your app store handles payments.',
        'Sentry may receive crash reports: the kind of error, where in our code it happened, the app version and details of your device. They hold no map text or e-mail addresses.',
        'When you contact support, we receive your message with your name, address and plan.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        `Deleted maps and topics are removed for good after ${TRASH_RETENTION_DAYS} days.`,
        `${ACCOUNT_DELETION_GRACE_DAYS} days after you ask us to delete your account, we remove your profile, maps, files, public links, memberships, assignments, passkeys and subscription record. What you added to other people's maps stays there, no longer linked to you.`,
      ],
    },
  ],
};

export const LEGAL_DOCUMENTS = { terms: TERMS, privacy: PRIVACY };
export type LegalDocumentName = keyof typeof LEGAL_DOCUMENTS;
