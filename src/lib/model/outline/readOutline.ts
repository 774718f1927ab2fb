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

function isHeading({ indent, text }: OutlineLine): boolean {
  return indent === 0 && (HEADING_MARKER.test(text) || /^={3,}$/.test(text));
}

function isListItem({ text }: OutlineLine): boolean {
  return matchListMarker(text) !== undefined;
}

function isUnmarkedChild(line: OutlineLine, previousLine: OutlineLine = line): boolean {
  return line.indent > previousLine.indent && !isListItem(line) && !/^[<>`]/.test(line.text);
}

/** Markdown reads unmarked lines as prose, so one "- item" or "# of seats" in a plain list is not enough. */
function isMarkdown(allLines: OutlineLine[], isMarkdownFile: boolean): boolean {
  const lines = allLines.filter(({ text }) => text !== '');
  const [firstLine] = lines;
  if (!firstLine) return false;
  if (isMarkdownFile) return lines.some(isHeading) || lines.some(isListItem);
  if (isHeading(firstLine) || (lines.some(isHeading) && lines.some(isListItem))) return true;
  return isListItem(firstLine) && !lines.some((line, index) => isUnmarkedChild(line, lines[index - 1]));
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
