import { escapeText, escapeUTF8 } from 'entities/escape';

import type { BranchData, BranchTopic } from '../branchData';
import { containsHtml } from '../import/htmlText';
import { convertTextToNoteHtml, getNotePlainText } from '../notes/noteText';
import { sanitizeNoteHtml } from '../notes/sanitizeNote';

const CHARACTERS_INVALID_IN_XML = /[^\t\n\r\u0020-\uFFFD]/g;

function escapeXml(value: string): string {
  // A parser reads literal tabs and line breaks in an attribute as spaces.
  return escapeUTF8(value.replace(CHARACTERS_INVALID_IN_XML, '')).replace(
    /[\t\n\r]/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** Outliners read `text` and `_note` as HTML, so plain text that resembles markup is escaped as HTML first. */
function escapeMarkup(text: string): string {
  return containsHtml(text) || /<[a-z]/i.test(text) ? escapeText(text) : text;
}

/** Plain text, which every outliner shows, unless that would lose formatting. */
function writeNote(note: string): string {
  const html = sanitizeNoteHtml(note);
  const text = getNotePlainText(html);
  return convertTextToNoteHtml(text) === html && escapeMarkup(text) === text ? text : html;
}

function writeAttributes({ text, note, links = [], task, collapsed }: BranchTopic): string {
  const [url, ...otherLinks] = links;
  const attributes = {
    _note: note && writeNote(note),
    type: url && 'link',
    url,
    _links: otherLinks.join(' '),
    _status: task && (task.done ? 'checked' : 'unchecked'),
    _complete: task?.done,
    _due: task?.dueDate,
    _priority: task?.priority,
    collapsed,
  };
  const optionalAttributes = Object.entries(attributes)
    .filter(([, value]) => value)
    .map(([name, value]) => ` ${name}="${escapeXml(String(value))}"`);
  return `text="${escapeXml(escapeMarkup(text))}"${optionalAttributes.join('')}`;
}

function getIndent(depth: number): string {
  return '\t'.repeat(depth + 2);
}

/** OPML 2.0, with the note and task attributes that other outliners use. */
export function writeOpml({ topics }: BranchData): string {
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    `\t<head><title>${escapeXml(topics[0]?.text ?? '')}</title></head>`,
    '\t<body>',
  ];
  topics.forEach((topic, index) => {
    const nextDepth = topics[index + 1]?.depth ?? 0;
    lines.push(
      `${getIndent(topic.depth)}<outline ${writeAttributes(topic)}${nextDepth > topic.depth ? '>' : '/>'}`,
    );
    for (let depth = topic.depth - 1; depth >= nextDepth; depth -= 1)
      lines.push(`${getIndent(depth)}</outline>`);
  });
  return `${lines.join('\n')}\n\t</body>\n</opml>\n`;
}
