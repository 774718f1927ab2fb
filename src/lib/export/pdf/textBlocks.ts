import { measureText } from '@/src/lib/model/layout/textWidth';
import { isRightToLeftText, wrapText } from '@/src/lib/model/layout/wrapText';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import type { NoteLine, TextRun } from '@/src/lib/model/notes/noteLines';
import { parseNoteLines } from '@/src/lib/model/notes/parseNote';
import type { Topic } from '@/src/lib/model/records';
import { getTopicLabel } from '@/src/lib/model/text';

import { TEXT_STYLES, type TextBlock, type TextStyleName } from './pdfTypes';

const PARAGRAPH_MARGINS: Record<TextStyleName, number> = { title: 0, path: 22, topic: 12, body: 2 };

function createPlainRun(text: string): TextRun {
  return { text, inlineTags: [], href: null };
}

/** Splits `runs` at the ends of `lines`, which are their text after wrapping. */
function splitRuns(runs: TextRun[], text: string, lines: string[]): TextRun[][] {
  const remainingRuns = [...runs].reverse();
  const takeRuns = (length: number): TextRun[] => {
    const takenRuns: TextRun[] = [];
    for (let remainingLength = length; remainingLength > 0;) {
      const run = remainingRuns.pop();
      if (!run) break;
      takenRuns.push({ ...run, text: run.text.slice(0, remainingLength) });
      if (run.text.length > remainingLength)
        remainingRuns.push({ ...run, text: run.text.slice(remainingLength) });
      remainingLength -= run.text.length;
    }
    return takenRuns;
  };
  let offset = 0;
  return lines.map((line) => {
    const start = text.indexOf(line, offset);
    // Wrapping drops the whitespace between two lines.
    takeRuns(start - offset);
    offset = start + line.length;
    return takeRuns(line.length);
  });
}

/** Wraps one paragraph into lines. `marker` starts the first line, and the others are indented by its width. */
function createRunBlocks(
  contentRuns: TextRun[],
  style: TextStyleName,
  width: number,
  marker = '',
): TextBlock[] {
  const runs = [createPlainRun(marker), ...contentRuns].map((run) => ({
    ...run,
    text: run.text.replaceAll('\t', ' '),
  }));
  const text = runs.map((run) => run.text).join('');
  const { font, lineHeight } = TEXT_STYLES[style];
  const widestWeight = runs.some(({ inlineTags }) => inlineTags.includes('b')) ? 'extraBold' : font.weight;
  const markerWidth = measureText(marker, font);
  const { lines } = wrapText(text, { ...font, weight: widestWeight }, width - markerWidth);
  const isRightToLeft = isRightToLeftText(text);
  return splitRuns(runs, text, lines).map((lineRuns, index) => ({
    kind: 'text',
    style,
    runs: lineRuns,
    indent: index === 0 ? 0 : markerWidth,
    isRightToLeft,
    height: lineHeight,
    marginTop: index === 0 ? PARAGRAPH_MARGINS[style] : 0,
    keepsWithNext: style !== 'body',
  }));
}

/** Line breaks in `text` become spaces. */
export function createTextBlocks(text: string, style: TextStyleName, width: number): TextBlock[] {
  return createRunBlocks([createPlainRun(text.replace(/\s+/g, ' '))], style, width);
}

function getListMarker({ container, isChecked }: NoteLine, itemNumber: number): string {
  if (container === 'bullets') return '•  ';
  if (container === 'numbers') return `${itemNumber}.  `;
  if (container === 'checkboxes') return isChecked ? '☑  ' : '☐  ';
  return '';
}

function createNoteBlocks(note: string, width: number): TextBlock[] {
  let itemNumber = 0;
  return parseNoteLines(note).flatMap((line) => {
    itemNumber = line.container === 'numbers' ? itemNumber + 1 : 0;
    const runs = line.runs.map((run): TextRun =>
      line.heading ? { ...run, inlineTags: [...run.inlineTags, 'b'] } : run,
    );
    return createRunBlocks(runs, 'body', width, getListMarker(line, itemNumber));
  });
}

/** Connections are always listed, because their two ends can be on different pages. */
export function createDetailBlocks(
  document: MapDocument,
  topic: Topic,
  includesNotes: boolean,
  width: number,
): TextBlock[] {
  const noteBlocks = includesNotes && topic.note !== '' ? createNoteBlocks(topic.note, width) : [];
  const linkBlocks = (includesNotes ? topic.links : []).flatMap((link) =>
    createRunBlocks([{ ...createPlainRun(link), href: link }], 'body', width),
  );
  const connectionBlocks = document
    .getTopicConnections(topic.id)
    .filter(({ fromTopicId }) => fromTopicId === topic.id)
    .flatMap(({ toTopicId, label }) => {
      const target = getTopicLabel(document.getTopic(toTopicId)?.text ?? '');
      return createTextBlocks(`Connects to ${target}${label ? ` (${label})` : ''}`, 'body', width);
    });
  const blocks = [...noteBlocks, ...linkBlocks, ...connectionBlocks];
  return blocks.length === 0
    ? []
    : [...createTextBlocks(getTopicLabel(topic.text), 'topic', width), ...blocks];
}
