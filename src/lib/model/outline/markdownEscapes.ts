import { BULLET_MARKER } from './outlineSyntax';

/** Emphasis, code, links, HTML, entities, tables, and the characters that turn an address into a link. */
const INLINE_SYNTAX = /[\\`*_~[\]<|@]|&(?=#?\w+;)|:(?=\/\/)/g;

export function escapeInlineMarkdown(text: string): string {
  return text.replace(INLINE_SYNTAX, '\\$&').replace(/(www)\./gi, '$1\\.');
}

/** Escapes what would start or close a block: a heading, a quote, a list item or a rule. */
export function escapeBlockMarkdown(line: string): string {
  return line
    .replace(/^[#>+=-]/, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2')
    .replace(/ (#+)$/, ' \\$1')
    .replace(BULLET_MARKER, (marker) => `&#${marker.charCodeAt(0)};${marker.slice(1)}`);
}
