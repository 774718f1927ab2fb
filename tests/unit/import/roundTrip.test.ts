import fc from 'fast-check';

import { convertTextToNoteHtml, escapeNoteText } from '@/src/lib/model/notes/noteText';
import { sanitizeNoteHtml } from '@/src/lib/model/notes/sanitizeNote';
import { writeMarkdownOutline } from '@/src/lib/model/outline/writeMarkdownOutline';
import { writeOpml } from '@/src/lib/model/outline/writeOpml';
import { writeTextOutline } from '@/src/lib/model/outline/writeTextOutline';

import { importMap } from './importHelpers';

const RUN_OPTIONS = { seed: 9, numRuns: 300 };
const FRAGMENTS = [
  ...'-*+#>_`~[]()<&"\'\\|!=@•',
  ...'plan 1. 2) [x] --- ``` <b> </b> <br> &amp; <!-- --> www.a.io https://a.io <https://a.io>'.split(' '),
  ...['[ ]', '(empty)', '(high priority)', 'Привет', '日本語', 'مرحبا', '👩‍👩‍👧'],
];

const lineArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom('', ' ', '  ')), {
    minLength: 1,
    maxLength: 5,
  })
  .map((parts) => parts.flat().join('').trim());
const textArbitrary = fc.array(lineArbitrary, { maxLength: 3 }).map((lines) => lines.join('\n'));
const linkArbitrary = fc.oneof(
  fc.webUrl({ withQueryParameters: true, withFragments: true }),
  fc.constantFrom('mailto:ana@example.com', 'tel:+15550100', 'https://example.com/日本?a=1&copy=2'),
);

const plainNoteArbitrary = fc
  .array(fc.oneof(lineArbitrary, fc.constant('')), { maxLength: 4 })
  .map((lines) => sanitizeNoteHtml(convertTextToNoteHtml(lines.join('\n'))));

const applyTemplate = ([template, content]) => template.replaceAll('%', () => content);
const runArbitrary = fc
  .tuple(
    fc.constantFrom(
      '%',
      '% ',
      '<b>%</b>',
      '<i>%</i>',
      '<s>%</s>',
      '<b><u>%</u></b>',
      '<a href="https://a.io/(b)?c&d">%</a>',
    ),
    lineArbitrary.map(escapeNoteText),
  )
  .map(applyTemplate);
const blockArbitrary = fc
  .tuple(
    fc.constantFrom(
      '<p>%</p>',
      '<br>',
      '<h2>%</h2>',
      '<blockquote><p>%</p><p>%</p></blockquote>',
      '<codeblock><p>a &lt; *b*</p><p>```</p></codeblock>',
      '<ul><li>%</li><li>%</li></ul>',
      '<ol><li>%</li></ol>',
      '<ul data-type="checkbox"><li checked>%</li><li>%</li></ul>',
    ),
    fc.array(runArbitrary, { minLength: 1, maxLength: 3 }).map((runs) => runs.join('')),
  )
  .map(applyTemplate);
const richNoteArbitrary = fc
  .array(blockArbitrary, { maxLength: 3 })
  .map((blocks) => sanitizeNoteHtml(blocks.join('')));

const taskArbitrary = fc.record({
  done: fc.boolean(),
  dueDate: fc.constantFrom(null, '2030-01-15'),
  priority: fc.constantFrom(1, 2, 3),
});

function createTopicsArbitrary(noteArbitrary) {
  const topicArbitrary = fc.record({
    text: textArbitrary,
    depth: fc.integer({ min: 1, max: 6 }),
    note: noteArbitrary,
    links: fc.uniqueArray(linkArbitrary, { maxLength: 3 }),
    task: fc.option(taskArbitrary, { nil: undefined, freq: 2 }),
  });
  return fc.array(topicArbitrary, { minLength: 1, maxLength: 10 }).map((topics) => {
    let depth = -1;
    return topics.map((topic) => ({ ...topic, depth: (depth = Math.min(topic.depth, depth + 1)) }));
  });
}

function selectExportedFields({ text, depth, note = '', links = [], task }) {
  return {
    text,
    depth,
    note,
    links,
    task: task && { done: task.done, dueDate: task.dueDate ?? null, priority: task.priority ?? 2 },
  };
}

test.each([
  ['map.opml', writeOpml, fc.oneof(plainNoteArbitrary, richNoteArbitrary)],
  ['map.md', writeMarkdownOutline, fc.oneof(plainNoteArbitrary, richNoteArbitrary)],
  ['map.txt', writeTextOutline, plainNoteArbitrary],
])(
  'exporting then importing %s keeps structure, text, notes, links and tasks',
  (fileName, writeFile, noteArbitrary) =>
    fc.assert(
      fc.asyncProperty(createTopicsArbitrary(noteArbitrary), async (topics) => {
        const imported = await importMap(fileName, writeFile({ topics, connections: [] }));
        expect(imported.topics.map(selectExportedFields)).toEqual(topics);
      }),
      RUN_OPTIONS,
    ),
);
