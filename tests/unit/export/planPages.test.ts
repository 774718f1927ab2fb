import fc from 'fast-check';

import { getTotalHeight } from '@/src/lib/export/pdf/paginateBlocks';
import { PAGE_MARGINS } from '@/src/lib/export/pdf/pdfTypes';
import { planPages } from '@/src/lib/export/pdf/planPages';
import { buildDocument } from '@/src/lib/model/commands/populateMap';
import { createRecordPatch } from '@/src/lib/model/patch';

import { createTestDocument } from '../../support/branchData';
import { createChildLines, createExportContext } from './exportContext';

const ROUNDING_TOLERANCE = 0.001;
/** Prints 14-unit text at 7 points. */
const MIN_SCALE = 0.5;

const documentArbitrary = fc
  .array(fc.record({ depth: fc.integer({ min: 1, max: 9 }), wordCount: fc.constantFrom(1, 1, 2, 5, 100) }), {
    maxLength: 200,
    size: 'max',
  })
  .map((entries) => {
    const topics = [{ text: 'Launch', depth: 0 }];
    for (const { depth, wordCount } of entries) {
      topics.push({ text: 'word '.repeat(wordCount), depth: Math.min(depth, topics.at(-1).depth + 1) });
    }
    let idCount = 0;
    return buildDocument({ topics, connections: [] }, () => `topic${(idCount += 1)}`);
  });

function planDocument(document, options?) {
  return planPages(createExportContext(document, options));
}

function getBlocks(pages, kind) {
  return pages.flatMap((page) => page.blocks).filter((block) => block.kind === kind);
}

function getTextLines(pages) {
  return getBlocks(pages, 'text').map(({ runs }) => runs.map((run) => run.text).join(''));
}

function getUncutTopicIds({ layout, region }) {
  return layout
    .findTopics(region)
    .filter(({ y, height }) => y - height / 2 >= region.top && y + height / 2 <= region.bottom)
    .map(({ id }) => id);
}

function checkRandomMaps(check) {
  fc.assert(fc.property(documentArbitrary, check), { seed: 7, numRuns: 40 });
}

test('every topic appears uncut on a branch page', () => {
  checkRandomMaps((document) => {
    const topicIds = getBlocks(planDocument(document).slice(1), 'scene').flatMap(getUncutTopicIds);
    expect(new Set(topicIds).size).toBe(document.topicCount - 1);
  });
});

test('every branch page is legible', () => {
  checkRandomMaps((document) => {
    const scales = getBlocks(planDocument(document).slice(1), 'scene').map(({ scale }) => scale);
    expect(Math.min(...scales)).toBeGreaterThanOrEqual(MIN_SCALE);
  });
});

test.each(['branch', 'slide'])('no page overflows when grouped by %s', (pdfGrouping) => {
  checkRandomMaps((document) => {
    for (const { blocks, size } of planDocument(document, { pdfGrouping })) {
      const maxHeight = size.height - PAGE_MARGINS.top - PAGE_MARGINS.bottom;
      expect(getTotalHeight(blocks)).toBeLessThan(maxHeight + ROUNDING_TOLERANCE);
    }
  });
});

test('a long list of siblings is cut between topics', () => {
  const document = createTestDocument(['Launch', '  List', ...createChildLines(100, 2)]);
  const scenes = getBlocks(planDocument(document).slice(1), 'scene');
  expect(scenes.length).toBeGreaterThan(1);
  expect(scenes.flatMap(getUncutTopicIds)).toHaveLength(101);
});

test('the overview of a large map folds the levels that would be unreadable', () => {
  const document = createTestDocument(['Launch', '  List', ...createChildLines(100, 2)]);
  expect(getUncutTopicIds(getBlocks(planDocument(document), 'scene')[0])).toEqual(['root', 'List']);
});

test('slides follow the overview in their custom order', () => {
  const document = createTestDocument(['Launch', '  A', '  B', '  C'], {
    C: { slideOrder: 1 },
    A: { slideOrder: 2 },
  });
  const pages = planDocument(document, { pdfGrouping: 'slide' });
  expect(pages.map((page) => getBlocks([page], 'scene')[0].layout.getTopTopic().id)).toEqual([
    'root',
    'C',
    'A',
  ]);
});

test('more than 500 pages is refused with the limit', () => {
  const document = createTestDocument(['Launch', ...createChildLines(500, 1)]);
  expect(() => planDocument(document, { pdfGrouping: 'slide' })).toThrow('A PDF holds up to 500 pages');
});

test('a connection is listed under its source topic', () => {
  const document = createTestDocument(['Launch', '  A', '  B']);
  document.applyPatches([
    createRecordPatch('connections', 'A_B', { fromTopicId: 'A', toTopicId: 'B', label: 'feeds' }),
  ]);
  expect(getTextLines(planDocument(document))).toContain('Connects to B (feeds)');
});

describe('notes', () => {
  function planNote(note, pdfIncludesNotes = true) {
    return planDocument(createTestDocument(['Launch'], { Launch: { note } }), { pdfIncludesNotes }).slice(1);
  }

  test('are left out unless chosen', () => {
    expect(planNote('<p>Private</p>', false)).toEqual([]);
  });

  test('keep their list markers', () => {
    const note = '<ol><li>One</li><li>Two</li></ol><ul data-type="checkbox"><li checked>Done</li></ul>';
    expect(getTextLines(planNote(note))).toEqual(['Launch', '1.  One', '2.  Two', '☑  Done']);
  });

  test('keep their formatting across wrapped lines', () => {
    const runs = getBlocks(planNote(`<p>start <b>${'bold '.repeat(60)}</b>end</p>`), 'text').flatMap(
      (block) => block.runs,
    );
    const boldText = runs.filter(({ inlineTags }) => inlineTags.includes('b')).map(({ text }) => text);
    expect(boldText.join(' ').trim()).toBe('bold '.repeat(60).trim());
  });

  test('continue on further pages without losing a word', () => {
    const words = Array.from({ length: 3_000 }, (_, index) => `word${index}`).join(' ');
    expect(
      getTextLines(planNote(`<p>${words}</p>`))
        .slice(1)
        .join(' '),
    ).toBe(words);
  });
});
