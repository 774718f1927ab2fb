import { z } from 'zod';

const textSchema = z.union([z.string(), z.number().transform(String)]).nullish();
const listSchema = z.array(z.unknown()).nullish();
const noteContentSchema = z.object({ content: textSchema }).nullish();

/** Validates one topic. Its children are validated as they are reached, which bounds the recursion. */
export const xmindTopicSchema = z.object({
  id: textSchema,
  title: textSchema,
  href: textSchema,
  branch: textSchema,
  notes: z
    .object({ plain: noteContentSchema, realHTML: noteContentSchema, html: z.unknown().optional() })
    .nullish(),
  labels: z.union([z.array(z.string()), z.string().transform((label) => [label])]).nullish(),
  markers: z.array(z.object({ markerId: textSchema })).nullish(),
  style: z
    .object({ properties: z.object({ 'svg:fill': textSchema, 'fo:color': textSchema }).nullish() })
    .nullish(),
  image: z.unknown().optional(),
  boundaries: z.array(z.object({ title: textSchema })).nullish(),
  comments: listSchema,
  extensions: z.array(z.object({ provider: textSchema, content: z.unknown().optional() })).nullish(),
  /** By group: "attached", "detached", "summary" or "callout". */
  children: z.record(z.string(), listSchema).nullish(),
});

export const xmindSheetsSchema = z.array(
  z.object({
    title: textSchema,
    rootTopic: z.unknown(),
    relationships: z.array(z.object({ end1Id: textSchema, end2Id: textSchema, title: textSchema })).nullish(),
  }),
);

/** An extension's content is an object in recent versions, and a list of named values in older ones. */
export const xmindExtensionFieldsSchema = z.union([
  z
    .array(z.object({ name: z.string(), content: z.unknown().optional() }))
    .transform((fields) => Object.fromEntries(fields.map(({ name, content }) => [name, content]))),
  z.record(z.string(), z.unknown()),
]);

export type XmindTopic = z.output<typeof xmindTopicSchema>;
export type XmindSheet = z.output<typeof xmindSheetsSchema>[number];
