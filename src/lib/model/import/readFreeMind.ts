import type { BranchTask } from '../branchData';
import { convertTextToNoteHtml } from '../notes/noteText';
import { extractHtmlText, wrapPlainText, type HtmlText } from './htmlText';
import type { ChangeKind } from './importChanges';
import { ImportError } from './importError';
import type { MapBuilder } from './mapBuilder';
import type { XmlElement } from './xml';

const TASK_ICON = /^(?:checked|unchecked|\d+%)$/;
const PARTIAL_PROGRESS_ICON = /^\d\d%$/;
const CHANGES_BY_HOOK_NAME: [RegExp, ChangeKind][] = [
  [/^FreeNode$/, 'floatingTopic'],
  [/^SummaryNode$/, 'summary'],
  [/^ExternalObject$/, 'image'],
  [/Reminder/, 'taskDetail'],
  [/Latex/, 'equation'],
];

function getChildAttributes(node: XmlElement, childName: string, attributeName: string): string[] {
  return node.getChildren(childName).flatMap((child) => child.getAttribute(attributeName) ?? []);
}

/** Returns HTML. Freeplane stores plain, Markdown and LaTeX content in a <text> child instead. */
function getRichContent(node: XmlElement, type: 'NODE' | 'NOTE' | 'DETAILS'): string {
  const element = node
    .getChildren('richcontent')
    .find((child) => (child.getAttribute('type') ?? 'NODE') === type);
  if (!element) return '';
  if (element.children.length === 0) return element.text;
  const plainText = element.getChild('text')?.text;
  return plainText === undefined ? element.innerMarkup : convertTextToNoteHtml(plainText);
}

function readContent(node: XmlElement): HtmlText {
  const text = node.getAttribute('text') ?? node.getAttribute('localized_text') ?? '';
  const html = getRichContent(node, 'NODE') || (/^\s*<html[\s>]/i.test(text) ? text : '');
  return html ? extractHtmlText(html, 'collapse') : wrapPlainText(text);
}

function readNoteParts(node: XmlElement): string[] {
  // FreeMind 0.8 stores a note in a hook.
  const plainTexts = [
    ...node.getChildren('hook', 'text').map(({ text }) => text),
    ...getChildAttributes(node, 'hook', 'equation'),
  ];
  return [
    getRichContent(node, 'DETAILS'),
    getRichContent(node, 'NOTE'),
    ...plainTexts.map(convertTextToNoteHtml),
  ];
}

function readLabels(node: XmlElement): string[] {
  const attributes = node
    .getChildren('attribute')
    .map((attribute) => `${attribute.getAttribute('name') ?? ''}: ${attribute.getAttribute('value') ?? ''}`);
  return [node.getAttribute('tags') ?? '', ...attributes].filter(Boolean);
}

function readTask(iconNames: string[]): BranchTask | undefined {
  if (!iconNames.some((name) => TASK_ICON.test(name))) return undefined;
  return { done: iconNames.includes('checked') || iconNames.includes('100%') };
}

/** The <linktarget> that FreeMind stores at an arrow's other end repeats the <arrowlink>, and is ignored. */
function readConnections(node: XmlElement, id: string, builder: MapBuilder): void {
  for (const arrow of node.getChildren('arrowlink')) {
    const labels = ['source_label', 'middle_label', 'target_label'].map((name) => arrow.getAttribute(name));
    builder.addConnection(id, arrow.getAttribute('destination'), labels.filter(Boolean).join(' / '));
  }
}

class FreeMindReader {
  private readonly nodesById = new Map<string | undefined, XmlElement>();

  constructor(private readonly builder: MapBuilder) {}

  /** Reads only direct children, so the nodes and arrows inside style definitions are never reached. */
  readBranch(node: XmlElement, depth: number): void {
    const hookNames = getChildAttributes(node, 'hook', 'name');
    for (const [pattern, kind] of CHANGES_BY_HOOK_NAME) {
      this.builder.changes.record(kind, hookNames.filter((name) => pattern.test(name)).length);
    }
    // A Freeplane clone has no content of its own, only the id of an earlier node.
    const contentNode =
      this.nodesById.get(node.getAttribute('content_id') ?? node.getAttribute('tree_id')) ?? node;
    const content = readContent(contentNode);
    const isSummaryHelper =
      content.text === '' && hookNames.some((name) => name === 'SummaryNode' || name === 'FirstGroupNode');
    if (!isSummaryHelper) this.addTopic(node, contentNode, content, depth);
    for (const child of node.getChildren('node')) this.readBranch(child, isSummaryHelper ? depth : depth + 1);
  }

  private addTopic(node: XmlElement, contentNode: XmlElement, content: HtmlText, depth: number): void {
    const { changes } = this.builder;
    if (node.getAttribute('encrypted_content')) {
      if (depth === 0) throw new ImportError('encrypted');
      changes.record('encryptedBranch');
    }
    // A space is invalid in an XML id, so a generated id cannot equal one from the file.
    const id = node.getAttribute('id') || `generated ${this.nodesById.size}`;
    this.nodesById.set(id, contentNode);
    const iconNames = getChildAttributes(contentNode, 'icon', 'builtin');
    const position = depth === 1 ? node.getAttribute('position') : undefined;

    changes.record('boundary', contentNode.getChildren('cloud').length);
    changes.record('taskDetail', iconNames.filter((name) => PARTIAL_PROGRESS_ICON.test(name)).length);
    if (getRichContent(contentNode, 'DETAILS')) changes.record('details');
    this.builder.addTopic({
      ...content,
      id,
      depth,
      links: [contentNode.getAttribute('link') ?? '', ...content.links],
      noteParts: readNoteParts(contentNode),
      labels: readLabels(contentNode),
      task: readTask(iconNames),
      iconNames: iconNames.filter((name) => !TASK_ICON.test(name)),
      collapsed: node.getAttribute('folded') === 'true',
      side: position ? (position.endsWith('left') ? 'left' : 'right') : undefined,
      fillColor: contentNode.getAttribute('background_color'),
      textColor: contentNode.getAttribute('color'),
      isFormatted:
        content.isFormatted || contentNode.children.some(({ name }) => name === 'font' || name === 'edge'),
    });
    readConnections(node, id, this.builder);
  }
}

/** Reads the <map> element of a FreeMind or Freeplane file. */
export function readFreeMind(map: XmlElement, builder: MapBuilder): void {
  const reader = new FreeMindReader(builder);
  for (const node of map.getChildren('node')) reader.readBranch(node, 0);
}
