import type { BranchData, BranchTopic } from '../branchData';
import { escapeBlockMarkdown, escapeInlineMarkdown } from './markdownEscapes';
import { formatLinkLine, formatNoteLine, formatTaskText } from './outlineSyntax';
import { writeNoteAsMarkdownLines } from './writeNote';

const INDENT = '  ';

function writeTopic({ text, depth, task, links = [], note = '' }: BranchTopic): string {
  const markdown = escapeBlockMarkdown(escapeInlineMarkdown(text.trim()).replace(/\r\n?|\n/g, '<br>'));
  const marker = depth === 0 ? '#' : `${INDENT.repeat(depth - 1)}-`;
  const detailLines = [...links.map(formatLinkLine), ...writeNoteAsMarkdownLines(note).map(formatNoteLine)];
  const lines = [
    `${marker} ${formatTaskText(markdown, task)}`.trimEnd(),
    ...detailLines.map((line) => INDENT.repeat(depth) + line),
  ];
  return lines.join('\n') + (depth === 0 ? '\n\n' : '\n');
}

/** The top topic is a heading and the others a nested list, with notes as quotes. readOutline reads it back. */
export function writeMarkdownOutline(data: BranchData): string {
  return data.topics.map(writeTopic).join('');
}
