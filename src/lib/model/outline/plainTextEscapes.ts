import {
  BULLET_MARKER,
  HEADING_MARKER,
  HORIZONTAL_RULE,
  LINK_LINE,
  NOTE_MARKER,
  NUMBER_MARKER,
  TASK_MARKER,
} from './outlineSyntax';

const NESTED_SYNTAX = [BULLET_MARKER, NOTE_MARKER, TASK_MARKER, LINK_LINE, HORIZONTAL_RULE];
/** An unindented heading or number would also make the reader take the whole text for Markdown. */
const TOP_LEVEL_SYNTAX = [...NESTED_SYNTAX, HEADING_MARKER, NUMBER_MARKER];

/** Keeps each topic on one line, as other outliners expect. */
const LINE_BREAK = ' ↵ ';
const EMPTY_TEXT = '(empty)';

function isSyntax(text: string, patterns: RegExp[]): boolean {
  return text === EMPTY_TEXT || patterns.some((pattern) => pattern.test(text));
}

/** A backslash is an escape only in front of outline syntax, so "\\server\share" is left alone. */
function isEscaped(text: string): boolean {
  return text.startsWith('\\') && isSyntax(text.replace(/^\\+/, ''), TOP_LEVEL_SYNTAX);
}

export function escapePlainText(text: string, depth: number): string {
  const line = text.trim().replace(/\r\n?|\n/g, LINE_BREAK);
  if (line === '') return EMPTY_TEXT;
  return isEscaped(line) || isSyntax(line, depth === 0 ? TOP_LEVEL_SYNTAX : NESTED_SYNTAX)
    ? `\\${line}`
    : line;
}

export function unescapePlainText(line: string): string {
  if (line === EMPTY_TEXT) return '';
  return (isEscaped(line) ? line.slice(1) : line).replaceAll(LINE_BREAK, '\n');
}
