import type { BranchTask } from '../branchData';
import { containsHtml, convertToHtml, extractHtmlText, wrapPlainText } from './htmlText';
import type { MapBuilder } from './mapBuilder';
import { parseDueDate, parsePriority } from './taskFields';
import type { XmlElement } from './xml';

/** Bookkeeping, and the attributes that are read below. Any other attribute is a column of the user's data. */
const KNOWN_ATTRIBUTE =
  /^(?:text|title|type|url|htmlurl|xmlurl|description|created|name|version|language|id|position|collapsed|checkbox|checked|is(?:comment|breakpoint)|_?(?:note|complete)|_(?:links|status|due|priority))$/;

/** OmniOutliner writes `_status`, Workflowy `_complete`, and Dynalist `complete` and `checkbox`. */
function readTask(outline: XmlElement): BranchTask | undefined {
  const status = outline.getAttribute('_status');
  const done =
    status === 'checked' ||
    ['_complete', 'complete', 'checked'].some((name) => outline.getAttribute(name) === 'true');
  if (!done && !status && outline.getAttribute('checkbox') !== 'true') return undefined;
  return {
    done,
    dueDate: parseDueDate(outline.getAttribute('_due')),
    priority: parsePriority(outline.getAttribute('_priority')),
  };
}

/** <expansionState> numbers the lines that are visible, from 1, and lists the expanded ones. */
function findCollapsedOutlines(topOutlines: XmlElement[], expansionState = ''): Set<XmlElement> {
  const expandedLineNumbers = new Set(expansionState.match(/\d+/g)?.map(Number));
  const collapsedOutlines = new Set<XmlElement>();
  let lineNumber = 0;
  function visitOutline(outline: XmlElement): void {
    lineNumber += 1;
    if (expandedLineNumbers.has(lineNumber)) outline.getChildren('outline').forEach(visitOutline);
    else collapsedOutlines.add(outline);
  }
  if (expandedLineNumbers.size > 0) topOutlines.forEach(visitOutline);
  return collapsedOutlines;
}

/** Reads an <opml> element. An included outline stays a link and is never fetched. */
export function readOpml(opml: XmlElement, builder: MapBuilder): void {
  const head = opml.getChild('head');
  const topOutlines = opml.getChildren('body', 'outline');
  const collapsedOutlines = findCollapsedOutlines(topOutlines, head?.getChild('expansionstate')?.text);

  function readBranch(outline: XmlElement, depth: number): void {
    const getValue = (name: string): string => outline.getAttribute(name) ?? '';
    const text = getValue('text') || getValue('title');
    const content = containsHtml(text) ? extractHtmlText(text, 'preserve') : wrapPlainText(text);
    if (getValue('type') === 'include') builder.changes.record('include');
    builder.addTopic({
      ...content,
      depth,
      links: [
        ...['url', 'htmlurl', 'xmlurl'].map(getValue),
        ...getValue('_links').split(' '),
        ...content.links,
      ],
      noteParts: ['_note', 'note', 'description'].map((name) => convertToHtml(getValue(name))),
      labels: outline.attributeNames
        .filter((name) => !KNOWN_ATTRIBUTE.test(name) && getValue(name) !== '')
        .map((name) => `${name}: ${getValue(name)}`),
      task: readTask(outline),
      collapsed: getValue('collapsed') === 'true' || collapsedOutlines.has(outline),
    });
    for (const child of outline.getChildren('outline')) readBranch(child, depth + 1);
  }

  builder.title = head?.getChild('title')?.text ?? '';
  for (const outline of topOutlines) readBranch(outline, 0);
}
