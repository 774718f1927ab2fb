import { z } from 'zod';

import { convertToHtml } from './htmlText';
import { parseJson, parseWithSchema } from './json';
import type { MapBuilder } from './mapBuilder';
import { parseDueDate, parsePriority } from './taskFields';

const idSchema = z
  .union([z.number(), z.string()])
  .nullish()
  .transform((id) => id?.toString());

/** Validates one node. Its children are validated as they are reached, which bounds the recursion. */
const nodeSchema = z.object({
  id: idSchema,
  title: z.string().nullish(),
  note: z.string().nullish(),
  link: z.string().nullish(),
  closed: z.boolean().nullish(),
  floating: z.boolean().nullish(),
  pos: z.array(z.number().nullable()).nullish(),
  icon: z
    .union([z.array(z.string()), z.string().transform((names) => names.split(',').filter(Boolean))])
    .nullish(),
  style: z
    .object({ color: z.string().nullish(), backgroundColor: z.string().nullish() })
    .nullish()
    .catch(null),
  task: z.record(z.string(), z.unknown()).nullish(),
  attachments: z.array(z.unknown()).nullish(),
  comments: z.array(z.unknown()).nullish(),
  image: z.unknown().optional(),
  video: z.unknown().optional(),
  boundary: z.unknown().optional(),
  children: z.array(z.looseObject({ rank: z.number().nullish() })).nullish(),
});

const mapSchema = z.object({
  root: z.unknown(),
  connections: z
    .array(
      z.object({
        from_id: idSchema,
        to_id: idSchema,
        from: idSchema,
        to: idSchema,
        label: z.string().nullish(),
      }),
    )
    .nullish(),
});

function readBranch(value: unknown, depth: number, builder: MapBuilder): void {
  const node = parseWithSchema(nodeSchema, value);
  const iconNames = node.icon ?? [];
  const { until, from, resource, effort } = node.task ?? {};
  const omittedTaskDetails = [from, resource, effort].filter(Boolean);
  const offsetX = depth === 1 ? node.pos?.[0] : undefined;

  const { changes } = builder;
  if (node.floating) changes.record('floatingTopic');
  if (node.boundary) changes.record('boundary');
  changes.record('attachment', (node.attachments?.length ?? 0) + (node.video ? 1 : 0));
  changes.record('comment', node.comments?.length ?? 0);
  changes.record('taskDetail', omittedTaskDetails.length);
  builder.addTopic({
    id: node.id,
    depth,
    text: node.title ?? '',
    noteParts: [convertToHtml(node.note ?? '')],
    links: [node.link ?? ''],
    collapsed: node.closed === true,
    side: offsetX ? (offsetX < 0 ? 'left' : 'right') : undefined,
    task:
      until || omittedTaskDetails.length > 0
        ? {
            done: iconNames.some((name) => /^(?:status_ok|task_(?:done|100))$/.test(name)),
            dueDate: parseDueDate(until),
            priority: parsePriority(iconNames.find((name) => name.startsWith('priority'))),
          }
        : undefined,
    iconNames,
    fillColor: node.style?.backgroundColor,
    textColor: node.style?.color,
    isFormatted: Boolean(node.style),
    imageCount: node.image ? 1 : 0,
  });
  const children = (node.children ?? []).sort((first, second) => (first.rank ?? 0) - (second.rank ?? 0));
  for (const child of children) readBranch(child, depth + 1, builder);
}

/** Reads the map.json of a .mind archive. */
export function readMindMeister(json: string, builder: MapBuilder): void {
  const { root, connections } = parseWithSchema(mapSchema, parseJson(json));
  readBranch(root, 0, builder);
  for (const connection of connections ?? []) {
    builder.addConnection(
      connection.from_id ?? connection.from,
      connection.to_id ?? connection.to,
      connection.label ?? '',
    );
  }
}
