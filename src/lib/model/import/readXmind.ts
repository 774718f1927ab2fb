import type { BranchTask } from '../branchData';
import { convertTextToNoteHtml } from '../notes/noteText';
import type { ArchiveReader } from './archive';
import { convertXmindXml } from './convertXmindXml';
import type { ChangeLog } from './importChanges';
import { ImportError } from './importError';
import { parseJson, parseWithSchema } from './json';
import type { MapBuilder } from './mapBuilder';
import { parseDueDate, parsePriority } from './taskFields';
import { getXmindNoteHtml } from './xmindNote';
import {
  xmindExtensionFieldsSchema,
  xmindSheetsSchema,
  xmindTopicSchema,
  type XmindSheet,
  type XmindTopic,
} from './xmindSchema';
import { parseXml } from './xml';

const TASK_MARKER_PREFIX = 'task-';
const PARTIAL_PROGRESS_MARKER = /^task-(?!start|done)/;
/** "Sheet 2" in any language. */
const DEFAULT_SHEET_TITLE = /^\S+ \d{1,2}$/;

function getExtensionFields(topic: XmindTopic, name: string): Record<string, unknown> | undefined {
  const extension = topic.extensions?.find(({ provider }) => provider === `org.xmind.ui.${name}`);
  return extension && xmindExtensionFieldsSchema.safeParse(extension.content).data;
}

function readTask(topic: XmindTopic, markerIds: string[], changes: ChangeLog): BranchTask | undefined {
  const fields = getExtensionFields(topic, 'task') ?? getExtensionFields(topic, 'taskInfo');
  if (!fields && !markerIds.some((id) => id.startsWith(TASK_MARKER_PREFIX))) return undefined;
  changes.record('taskDetail', markerIds.filter((id) => PARTIAL_PROGRESS_MARKER.test(id)).length);
  changes.record(
    'taskDetail',
    Object.keys(fields ?? {}).filter((name) => /^(?:start|assign)/.test(name)).length,
  );
  return {
    done:
      markerIds.includes('task-done') ||
      fields?.status === 'done' ||
      fields?.progress === 1 ||
      fields?.progress === '100',
    dueDate: parseDueDate(fields?.due ?? fields?.['end-date']),
    priority: parsePriority(markerIds.find((id) => id.startsWith('priority-'))),
  };
}

/** Includes the titles of boundaries and of the sheet, for which a map has no field. */
function readLabels(topic: XmindTopic, sheetTitle: string): string[] {
  const boundaryTitles = topic.boundaries?.map(({ title }) => title ?? '') ?? [];
  const isSheetNamed = sheetTitle !== topic.title && !DEFAULT_SHEET_TITLE.test(sheetTitle);
  return [isSheetNamed ? sheetTitle : '', ...(topic.labels ?? []), ...boundaryTitles].filter(Boolean);
}

function readBranch(value: unknown, depth: number, builder: MapBuilder, sheetTitle = ''): void {
  const { changes } = builder;
  const topic = parseWithSchema(xmindTopicSchema, value);
  const markerIds = topic.markers?.map(({ markerId }) => markerId ?? '') ?? [];
  const href = topic.href ?? '';
  const isAttachment = href.startsWith('xap:');
  const noteParts = [getXmindNoteHtml(topic)];
  const equation = getExtensionFields(topic, 'mathJax')?.content;
  if (typeof equation === 'string') {
    noteParts.push(convertTextToNoteHtml(equation));
    changes.record('equation');
  }
  if (isAttachment || getExtensionFields(topic, 'audionotes')) changes.record('attachment');
  changes.record('boundary', topic.boundaries?.length ?? 0);
  changes.record('comment', topic.comments?.length ?? 0);
  builder.addTopic({
    id: topic.id ?? undefined,
    depth,
    text: topic.title ?? '',
    noteParts,
    links: isAttachment ? [] : [href.replace(/^xmind:#/, '#')],
    labels: readLabels(topic, sheetTitle),
    task: readTask(topic, markerIds, changes),
    iconNames: markerIds.filter((id) => !id.startsWith(TASK_MARKER_PREFIX)),
    collapsed: topic.branch === 'folded',
    fillColor: topic.style?.properties?.['svg:fill'],
    textColor: topic.style?.properties?.['fo:color'],
    isFormatted: Boolean(topic.style),
    imageCount: topic.image ? 1 : 0,
  });

  const { attached, ...otherGroups } = topic.children ?? {};
  changes.record('floatingTopic', otherGroups.detached?.length ?? 0);
  changes.record('summary', otherGroups.summary?.length ?? 0);
  changes.record('callout', otherGroups.callout?.length ?? 0);
  for (const group of [attached, ...Object.values(otherGroups)]) {
    for (const child of group ?? []) readBranch(child, depth + 1, builder);
  }
}

async function readSheets(readEntry: ArchiveReader, changes: ChangeLog): Promise<XmindSheet[]> {
  // Newer files also hold a content.xml, which only tells old versions to upgrade.
  const json = await readEntry('content.json');
  if (json !== undefined) return parseWithSchema(xmindSheetsSchema, parseJson(json));

  const contentXml = await readEntry('content.xml');
  if (!contentXml?.includes('<xmap-content')) throw new ImportError('unknownFormat');
  const stylesXml = await readEntry('styles.xml');
  changes.record('comment', (await readEntry('comments.xml'))?.match(/<comment\s/g)?.length ?? 0);
  return convertXmindXml(parseXml(contentXml, changes), stylesXml ? parseXml(stylesXml, changes) : undefined);
}

/** Each further sheet becomes a branch of the first sheet's central topic. */
export async function readXmind(readEntry: ArchiveReader, builder: MapBuilder): Promise<void> {
  const manifest = (await readEntry('manifest.json')) ?? (await readEntry('META-INF/manifest.xml'));
  if (manifest?.includes('encryption-data')) throw new ImportError('encrypted');

  const sheets = await readSheets(readEntry, builder.changes);
  builder.changes.record('sheet', sheets.length - 1);
  sheets.forEach((sheet, index) => {
    const sheetTitle = sheets.length > 1 ? (sheet.title ?? '') : '';
    readBranch(sheet.rootTopic, index === 0 ? 0 : 1, builder, sheetTitle);
    for (const { end1Id, end2Id, title } of sheet.relationships ?? []) {
      builder.addConnection(end1Id ?? undefined, end2Id ?? undefined, title ?? '');
    }
  });
}
