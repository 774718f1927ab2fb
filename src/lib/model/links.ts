import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { formatCount } from './text';

/** firestore.rules allows the same schemes. */
const SAFE_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)[^\s\x00-\x1f\x7f]+$/i;
const SCHEME_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
const WEB_LINK_PATTERN = /^https?:\/\/([^/?#\\]*)(.*)$/i;
/** A dotted host name or one with a port, then an optional path, query or fragment. */
const BARE_WEB_ADDRESS_PATTERN = /^[^\s/?#\\:@.]+((\.[^\s/?#\\:@.]+)+(:\d+)?|:\d+)([/?#]\S*)?$/;
const BARE_EMAIL_PATTERN = /^[^\s/:@]+@[^\s/:@.]+(\.[^\s/:@.]+)+$/;
const BARE_PHONE_PATTERN = /^\+?\(?(\d[ ()-]{0,3}){6,14}\d$/;

export const LINK_INVALID_MESSAGE = 'Enter a web address, an e-mail address or a phone number.';
const LINK_TOO_LONG_MESSAGE = `A link holds up to ${formatCount(LIMITS.linkLength, 'character')}.`;

/** Whether `link` may be stored and opened: a web, mail or phone link within the length limit. */
export function isSafeLink(link: string): boolean {
  return link.length <= LIMITS.linkLength && SAFE_LINK_PATTERN.test(link);
}

function addMissingScheme(text: string): string {
  if (/^tel:/i.test(text)) return text.replaceAll(' ', '');
  // A space is valid only in the path, query or fragment, and only percent-encoded.
  if (SCHEME_PATTERN.test(text)) return text.replace(/[^/:][/?#].*/, (rest) => rest.replaceAll(' ', '%20'));
  if (BARE_PHONE_PATTERN.test(text)) return `tel:${text.replaceAll(' ', '')}`;
  if (BARE_EMAIL_PATTERN.test(text)) return `mailto:${text}`;
  return BARE_WEB_ADDRESS_PATTERN.test(text) ? `https://${text}` : text;
}

/** Trims the input, supplies a missing scheme and keeps the rest exactly. */
export const linkSchema = z
  .string()
  .trim()
  .max(LIMITS.linkLength, { error: LINK_TOO_LONG_MESSAGE, abort: true })
  .transform(addMissingScheme)
  .pipe(z.string().max(LIMITS.linkLength, LINK_TOO_LONG_MESSAGE).refine(isSafeLink, LINK_INVALID_MESSAGE));

/** Returns null when `input` fails linkSchema. */
export function normalizeLink(input: string): string | null {
  return linkSchema.safeParse(input).data ?? null;
}

export interface LinkDescription {
  kind: 'web' | 'mail' | 'phone' | 'unsafe';
  title: string;
  caption: string;
}

export function describeLink(link: string): LinkDescription {
  if (!isSafeLink(link)) return { kind: 'unsafe', title: link, caption: "This kind of link can't be opened" };
  const [, authority, path = ''] = WEB_LINK_PATTERN.exec(link) ?? [];
  if (authority !== undefined) {
    // The text before "@" is a user name, which must not pass for the host.
    const host = authority.slice(authority.lastIndexOf('@') + 1);
    return { kind: 'web', title: host || link, caption: path === '/' ? '' : path };
  }
  const title = link.replace(SCHEME_PATTERN, '');
  return /^tel:/i.test(link)
    ? { kind: 'phone', title, caption: 'Phone' }
    : { kind: 'mail', title, caption: 'E-mail' };
}
