export interface OutlineLine {
  /** Columns of leading white space. */
  indent: number;
  /** Without surrounding white space. Empty for a blank line. */
  text: string;
}

const DEFAULT_TAB_WIDTH = 4;
const COMMON_TAB_WIDTHS = [DEFAULT_TAB_WIDTH, 2, 8, 3];

function measureIndent(indentation: string, tabWidth: number): number {
  const tabCount = indentation.length - indentation.replaceAll('\t', '').length;
  return indentation.length + tabCount * (tabWidth - 1);
}

/** Counts the lines that are indented further than the smallest step beyond the line before. */
function countSkippedLevels(indentations: string[], tabWidth: number): number {
  const indents = indentations.map((indentation) => measureIndent(indentation, tabWidth));
  const steps = indents.map((indent, index) => indent - (indents[index - 1] ?? indent));
  const smallestStep = steps.reduce(
    (smallest, step) => Math.min(smallest, Math.abs(step) || smallest),
    Infinity,
  );
  return steps.filter((step) => step > smallestStep).length;
}

/** Where tabs and spaces are mixed, a tab is one level of spaces, unless another width gives more regular steps. */
function inferTabWidth(indentations: string[]): number {
  const spaceCounts = indentations
    .map((indentation) => measureIndent(indentation, 0))
    .filter((count) => count > 1);
  const hasTabs = indentations.some((indentation) => indentation.includes('\t'));
  if (!hasTabs || spaceCounts.length === 0) return DEFAULT_TAB_WIDTH;
  const levelWidth = spaceCounts.reduce((smallest, count) => Math.min(smallest, count), DEFAULT_TAB_WIDTH);
  // An editor that packs spaces into tabs leaves, after the tabs, fewer spaces than a tab is wide.
  const packedWidths = indentations.some((indentation) => indentation.includes('\t '))
    ? COMMON_TAB_WIDTHS.filter((tabWidth) => spaceCounts.every((count) => count < tabWidth))
    : [];
  return [...packedWidths, levelWidth, ...COMMON_TAB_WIDTHS]
    .map((tabWidth) => ({ tabWidth, skipCount: countSkippedLevels(indentations, tabWidth) }))
    .reduce((best, candidate) => (candidate.skipCount < best.skipCount ? candidate : best)).tabWidth;
}

function getIndentation(line: string): string {
  return line.slice(0, line.length - line.trimStart().length);
}

export function measureLines(lines: string[]): OutlineLine[] {
  const tabWidth = inferTabWidth(lines.filter((line) => line.trim() !== '').map(getIndentation));
  return lines.map((line) => ({ indent: measureIndent(getIndentation(line), tabWidth), text: line.trim() }));
}

/** Gives each item its depth. An item's parent is the nearest earlier item with a lower rank. */
export class DepthTracker {
  private readonly openRanks: number[] = [];

  addItem(rank: number): number {
    while ((this.openRanks.at(-1) ?? -Infinity) >= rank) this.openRanks.pop();
    return this.openRanks.push(rank) - 1;
  }
}
