import { CODE_RULES } from './api/account';

/** Six digits on their own, which some mail apps show in two groups. */
const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the digits to show after the input changed to `text`. A pasted code replaces `previousCode`. */
export function parseCodeInput(previousCode: string, text: string): string {
  const normalizedText = text.normalize('NFKC');
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const source = WHOLE_CODE_PATTERN.exec(insertedText)?.[0] ?? normalizedText;
  return source.replace(/\D/g, '').slice(0, CODE_RULES.length);
}
