import type { ChangeLog } from '../import/importChanges';
import { DepthTracker, type OutlineLine } from './outlineLines';
import {
  HEADING_MARKER,
  HORIZONTAL_RULE,
  LINK_LINE,
  matchListMarker,
  type OutlineItem,
} from './outlineSyntax';

const CODE_FENCE = /^(?:`{3,}(?=[^`]*$)|~{3,})/;
const QUOTE_MARKER = /^> ?/;
const SETEXT_UNDERLINE = /^(?:={2,}|-{2,})$/;
const LINK_DEFINITION = /^\[[^\]^][^\]]*\]:\s*\S+(?:\s+["'(].*)?$/;
/** Heading ranks are negative, which puts every list item, ranked by its indent, below them. */
const HEADING_RANK_OFFSET = -7;

function stripHeadingMarkers(text: string): string {
  return HEADING_MARKER.test(text) ? text.replace(HEADING_MARKER, '').replace(/ #+$/, '') : text;
}

/**
 * Splits Markdown into topics by headings and indentation. CommonMark's block rules would misread real
 * outlines: they take "* 1) text" for two lists, and deep or mixed indentation for code.
 */
class MarkdownItemParser {
  readonly items: OutlineItem[] = [];
  readonly linkDefinitions: string[] = [];

  private readonly depths = new DepthTracker();
  private readonly hasHeadings: boolean;
  private readonly lastCommentEndIndex: number;
  /** The current topic's note. Text above the first topic becomes the start of that topic's note. */
  private noteLines: string[] = [];
  private previousKind: 'listItem' | 'quote' | 'paragraph' | 'other' = 'other';
  private nextIndex = 0;

  constructor(
    private readonly lines: OutlineLine[],
    private readonly changes: ChangeLog,
  ) {
    this.hasHeadings = lines.some(({ text }) => HEADING_MARKER.test(text));
    this.lastCommentEndIndex = lines.findLastIndex(({ text }) => text.includes('-->'));
  }

  parseLines(): void {
    for (let line = this.takeLine(); line; line = this.takeLine()) this.parseLine(line);
  }

  private takeLine(): OutlineLine | undefined {
    this.nextIndex += 1;
    return this.lines[this.nextIndex - 1];
  }

  private parseLine(line: OutlineLine): void {
    const { indent, text } = line;
    if (text === '' || HORIZONTAL_RULE.test(text)) return this.endBlock();
    const listMarker = matchListMarker(text);
    if (listMarker) return this.parseListItem(indent, text.slice(listMarker.length));
    const headingLevel = HEADING_MARKER.exec(text)?.[1]?.length;
    if (headingLevel) return this.addItem(headingLevel + HEADING_RANK_OFFSET, text);
    if (text.startsWith('>')) return this.addNoteLine('quote', text.replace(QUOTE_MARKER, ''));
    if (text.startsWith('<!--')) return this.skipComment(text);
    const fence = CODE_FENCE.exec(text)?.[0];
    if (fence) return this.parseCodeBlock(line, fence);
    this.parseUnmarkedLine(line);
  }

  private parseListItem(indent: number, text: string): void {
    // Xmind writes the note of a topic at any depth as an unindented "* > text".
    if (indent === 0 && text.startsWith('> ') && this.items.length > 0) {
      return this.addNoteLine('quote', text.replace(QUOTE_MARKER, ''));
    }
    const fence = CODE_FENCE.exec(text)?.[0];
    this.addItem(indent, fence ? '' : text);
    if (fence) this.parseCodeBlock({ indent, text }, fence);
    else this.previousKind = 'listItem';
  }

  private parseUnmarkedLine({ indent, text }: OutlineLine): void {
    const item = this.items.at(-1);
    const link = LINK_LINE.exec(text)?.[1];
    const nextText = this.lines[this.nextIndex]?.text ?? '';
    if (item && link) {
      item.links.push(link);
    } else if (LINK_DEFINITION.test(text) && this.previousKind === 'other') {
      this.linkDefinitions.push(text);
    } else if (item && this.previousKind === 'listItem' && !text.startsWith('|')) {
      item.text += ` ${text}`;
    } else if (SETEXT_UNDERLINE.test(nextText)) {
      this.takeLine();
      this.addItem((nextText.startsWith('=') ? 1 : 2) + HEADING_RANK_OFFSET, text);
    } else if (!this.hasHeadings && indent === 0 && this.isListNext()) {
      this.addItem(-1, text);
    } else {
      this.addNoteLine('paragraph', text);
    }
  }

  private isListNext(): boolean {
    let index = this.nextIndex;
    while (this.lines[index]?.text === '') index += 1;
    return matchListMarker(this.lines[index]?.text ?? '') !== undefined;
  }

  private parseCodeBlock(openingLine: OutlineLine, fence: string): void {
    this.addNoteLine('paragraph', openingLine.text);
    for (let line = this.takeLine(); line && !line.text.startsWith(fence); line = this.takeLine()) {
      this.noteLines.push(' '.repeat(Math.max(0, line.indent - openingLine.indent)) + line.text);
    }
    this.noteLines.push(fence);
  }

  /** An unterminated comment is ordinary text, so that it cannot hide the rest of the outline. */
  private skipComment(openingText: string): void {
    if (this.nextIndex - 1 > this.lastCommentEndIndex)
      return this.addNoteLine('paragraph', `\\${openingText}`);
    let text = openingText;
    while (!text.includes('-->')) text = this.takeLine()?.text ?? '-->';
    this.changes.record('comment');
    const trailingText = text.slice(text.indexOf('-->') + '-->'.length).trim();
    if (trailingText !== '') this.addNoteLine('paragraph', trailingText);
  }

  private addItem(rank: number, text: string): void {
    this.endBlock();
    if (this.items.length > 0) this.noteLines = [];
    const depth = this.depths.addItem(rank);
    this.items.push({ depth, text: stripHeadingMarkers(text), noteLines: this.noteLines, links: [] });
  }

  private addNoteLine(kind: 'quote' | 'paragraph', text: string): void {
    if (kind !== this.previousKind) {
      this.noteLines.push('');
      if (kind === 'paragraph') this.changes.record('paragraph');
    }
    this.noteLines.push(text);
    this.previousKind = kind;
  }

  private endBlock(): void {
    this.previousKind = 'other';
  }
}

export function parseMarkdownItems(
  lines: OutlineLine[],
  changes: ChangeLog,
): { items: OutlineItem[]; linkDefinitions: string[] } {
  const parser = new MarkdownItemParser(lines, changes);
  parser.parseLines();
  return parser;
}
