import type { InlineTag, NoteLine, TextRun } from '../notes/noteLines';
import { parseNoteLines } from '../notes/parseNote';
import { escapeBlockMarkdown, escapeInlineMarkdown } from './markdownEscapes';

const MARKDOWN_DELIMITERS: Partial<Record<InlineTag, string>> = { b: '**', i: '*', s: '~~' };
const WORD_BOUNDED_TEXT = /^[\p{L}\p{N}](?:.*[\p{L}\p{N}])?$/u;

function getLinePrefix({ container, isChecked }: NoteLine, indexInBlock: number): string {
  if (container === 'bullets') return '- ';
  if (container === 'numbers') return `${indexInBlock + 1}. `;
  // A different bullet keeps Markdown from merging a checklist with a list next to it.
  if (container === 'checkboxes') return isChecked ? '* [x] ' : '* [ ] ';
  return container === 'quote' ? '> ' : '';
}

/** Consecutive lines of one list, quote or code block form a block. Every other line is its own. */
function parseNoteBlocks(html: string): NoteLine[][] {
  if (html === '') return [];
  const blocks: NoteLine[][] = [];
  for (const line of parseNoteLines(html)) {
    const lastBlock = blocks.at(-1);
    if (line.container && lastBlock?.[0]?.container === line.container) lastBlock.push(line);
    else blocks.push([line]);
  }
  return blocks;
}

function writePlainRuns(runs: TextRun[]): string {
  return runs
    .map(({ text, href }) => (href === null || href === text ? text : `${text} (${href})`))
    .join('')
    .replaceAll('\u00a0', ' ');
}

/** Keeps list markers and the addresses of links. */
export function writeNoteAsTextLines(html: string): string[] {
  return parseNoteBlocks(html).flatMap((block) =>
    block.map((line, index) => getLinePrefix(line, index) + writePlainRuns(line.runs)),
  );
}

function writeMarkdownRun({ text, inlineTags, href }: TextRun, index: number, runs: TextRun[]): string {
  // Markdown's delimiters fail next to spaces, punctuation and each other. Its inline HTML never does.
  const canUseDelimiter =
    inlineTags.length === 1 && WORD_BOUNDED_TEXT.test(text) && !runs[index - 1]?.inlineTags.length;
  const markdown = inlineTags.reduceRight((inner, tag) => {
    const delimiter = canUseDelimiter && MARKDOWN_DELIMITERS[tag];
    return delimiter ? delimiter + inner + delimiter : `<${tag}>${inner}</${tag}>`;
  }, escapeInlineMarkdown(text));
  if (href !== null) return `[${markdown}](${href.replace(/[\\()]/g, '\\$&')})`;
  // "!" in front of a link would make it an image.
  return runs[index + 1]?.href ? markdown.replace(/!$/, '\\!') : markdown;
}

function writeMarkdownLine(line: NoteLine, indexInBlock: number): string {
  const markdown = escapeBlockMarkdown(line.runs.map(writeMarkdownRun).join('')) || '<br>';
  if (line.heading && !line.container) return `${'#'.repeat(Number(line.heading.slice(1)))} ${markdown}`;
  return getLinePrefix(line, indexInBlock) + markdown;
}

function writeCodeBlock(block: NoteLine[]): string[] {
  const codeLines = block.map(({ runs }) => writePlainRuns(runs));
  const backtickRuns: string[] = codeLines.join('\n').match(/`+/g) ?? [];
  const fence = '`'.repeat(backtickRuns.reduce((length, run) => Math.max(length, run.length + 1), 3));
  return [fence, ...codeLines, fence];
}

export function writeNoteAsMarkdownLines(html: string): string[] {
  return parseNoteBlocks(html).flatMap((block, index) => {
    const lines = block[0]?.container === 'code' ? writeCodeBlock(block) : block.map(writeMarkdownLine);
    return index === 0 ? lines : ['', ...lines];
  });
}
