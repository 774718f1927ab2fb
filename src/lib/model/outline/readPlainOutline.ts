import type { MapBuilder } from '../import/mapBuilder';
import { convertTextToNoteHtml } from '../notes/noteText';
import { DepthTracker, type OutlineLine } from './outlineLines';
import {
  assertItemSize,
  BULLET_MARKER,
  HORIZONTAL_RULE,
  LINK_LINE,
  matchListMarker,
  NOTE_MARKER,
  parseTaskText,
  type OutlineItem,
} from './outlineSyntax';
import { unescapePlainText } from './plainTextEscapes';

/** Lower than any indent, so that an unindented list nests under the line that introduces it. */
const UNMARKED_TOP_LEVEL_RANK = -1;

function parseItems(lines: OutlineLine[]): OutlineItem[] {
  const items: OutlineItem[] = [];
  const depths = new DepthTracker();
  let itemIndent = 0;
  for (const { indent, text } of lines) {
    if (text === '' || HORIZONTAL_RULE.test(text)) continue;
    const parent = indent > itemIndent ? items.at(-1) : undefined;
    const link = LINK_LINE.exec(text)?.[1];
    if (parent && link) {
      parent.links.push(link);
    } else if (parent && NOTE_MARKER.test(text)) {
      parent.noteLines.push(text.replace(NOTE_MARKER, ''));
    } else {
      const rank = indent === 0 && !matchListMarker(text) ? UNMARKED_TOP_LEVEL_RANK : indent;
      items.push({
        depth: depths.addItem(rank),
        text: text.replace(BULLET_MARKER, ''),
        noteLines: [],
        links: [],
      });
      itemIndent = indent;
    }
  }
  return items;
}

/** Every line is a topic, nested by its indentation, and its text is taken literally. */
export function readPlainOutline(lines: OutlineLine[], builder: MapBuilder): void {
  const items = parseItems(lines);
  items.forEach(assertItemSize);
  for (const { depth, text: source, noteLines, links } of items) {
    const { text, task } = parseTaskText(source);
    const noteParts = noteLines.length > 0 ? [convertTextToNoteHtml(noteLines.join('\n'))] : [];
    builder.addTopic({ depth, text: unescapePlainText(text), task, noteParts, links });
  }
}
