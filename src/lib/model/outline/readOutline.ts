import type { BranchData } from '../branchData';
import { refuseCommand, type CommandRefusal } from '../commandResult';
import { convertToRefusal, ImportError } from '../import/importError';
import { MapBuilder } from '../import/mapBuilder';
import { measureLines, type OutlineLine } from './outlineLines';
import { HEADING_MARKER, matchListMarker } from './outlineSyntax';
import { readMarkdownOutline } from './readMarkdownOutline';
import { readPlainOutline } from './readPlainOutline';

/** Leaves 25 lines for each topic of the largest map, and bounds the memory that splitting takes. */
const MAX_LINE_COUNT = 500_000;
const FRONT_MATTER = /^\s*---[ \t]*\n\s*([\w-]+ ?:[^]*?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const FRONT_MATTER_TITLE = /^title:(.*)$/m;
const XMIND_TRIAL_FOOTER = /^\*?XMind\b.{0,20}(?:Trial|Evaluation) (?:Version|Mode)\*?$/i;

function removeFrontMatter(text: string, builder: MapBuilder): string {
  const [block, fields = ''] = FRONT_MATTER.exec(text) ?? [];
  if (!block) return text;
  builder.changes.record('frontMatter');
  builder.title = (FRONT_MATTER_TITLE.exec(fields)?.[1] ?? '').trim().replace(/^(["'])(.*)\1$/, '$2');
  return text.slice(block.length);
}

function removeTrialFooter(text: string, builder: MapBuilder): string {
  const lastLineStart = text.trimEnd().lastIndexOf('\n') + 1;
  if (!XMIND_TRIAL_FOOTER.test(text.slice(lastLineStart).trimEnd())) return text;
  builder.changes.record('trialFooter');
  return text.slice(0, lastLineStart);
}

/** A stray "- item" or "# of seats" in an indented list must not turn its other lines into notes. */
function isMarkdown(lines: OutlineLine[], isMarkdownFile: boolean): boolean {
  const contentLines = lines.filter(({ text }) => text !== '');
  const isHeading = ({ indent, text }: OutlineLine): boolean => indent < 2 && HEADING_MARKER.test(text);
  const isListItem = ({ text }: OutlineLine): boolean => matchListMarker(text) !== undefined;
  const hasHeading = contentLines.some(isHeading);
  const hasListItem = contentLines.some(isListItem);
  if (isMarkdownFile)
    return hasHeading || hasListItem || contentLines.some(({ text }) => /^={2,}$/.test(text));
  const [firstLine] = contentLines;
  return (
    (hasHeading && hasListItem) ||
    (firstLine !== undefined && (isHeading(firstLine) || isListItem(firstLine)))
  );
}

/** Adds the topics of an indented list or a Markdown outline to `builder`. Paste and import both use it. */
export function addOutlineTopics(text: string, builder: MapBuilder, isMarkdownFile = false): void {
  const normalizedText = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const body = removeTrialFooter(removeFrontMatter(normalizedText, builder), builder);
  const rawLines = body.split('\n', MAX_LINE_COUNT + 1);
  if (rawLines.length > MAX_LINE_COUNT) throw new ImportError('tooManyTopics');
  const lines = measureLines(rawLines);
  if (isMarkdown(lines, isMarkdownFile)) readMarkdownOutline(lines, builder);
  else readPlainOutline(lines, builder);
}

/** Reads pasted text. The result can have several topics of depth 0. */
export function readOutline(text: string): { ok: true; data: BranchData } | CommandRefusal {
  const builder = new MapBuilder();
  try {
    addOutlineTopics(text, builder);
    return builder.isEmpty
      ? refuseCommand('There are no topics in that text.')
      : { ok: true, data: builder.build() };
  } catch (error) {
    return convertToRefusal(error);
  }
}
