import type { BranchData, BranchTopic } from '../branchData';
import { formatLinkLine, formatNoteLine, formatTaskText } from './outlineSyntax';
import { escapePlainText } from './plainTextEscapes';
import { writeNoteAsTextLines } from './writeNote';

function writeTopic({ text, depth, task, links = [], note = '' }: BranchTopic): string {
  const indent = '\t'.repeat(depth);
  const detailLines = [...links.map(formatLinkLine), ...writeNoteAsTextLines(note).map(formatNoteLine)];
  const title = formatTaskText(escapePlainText(text, depth), task);
  return `${indent}${title}\n${detailLines.map((line) => `${indent}\t${line}\n`).join('')}`;
}

/** One tab-indented line for each topic, followed by its links and its note. readOutline reads it back. */
export function writeTextOutline(data: BranchData): string {
  return data.topics.map(writeTopic).join('');
}
