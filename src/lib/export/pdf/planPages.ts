import { createStaticLayout } from '@/src/lib/canvas/staticLayout';
import type { Size } from '@/src/lib/model/layout/geometry';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { getSlideIds } from '@/src/lib/model/slides';
import { getTopicLabel, truncateText } from '@/src/lib/model/text';

import { copyDocument } from '../copyDocument';
import { ExportLimitError, type ExportContext } from '../exportTypes';
import { getTotalHeight, paginateBlocks } from './paginateBlocks';
import { PAGE_MARGINS, TEXT_STYLES, type Block, type PdfPage, type SceneBlock } from './pdfTypes';
import { createFittedBlock, createSlicedBlocks, LEGIBLE_SCALE, SCENE_PADDING } from './sceneBlocks';
import { listVisibleNodes, splitBranches } from './splitBranches';
import { createDetailBlocks, createTextBlocks } from './textBlocks';

const A4_PORTRAIT = { width: 595, height: 842 };
const A4_LANDSCAPE = { width: 842, height: 595 };
/** Every page is an image that stays in memory until the file is written. */
const MAX_PAGE_COUNT = 500;
const MIN_OVERVIEW_SCALE = 0.36;
const MAX_SCENE_SCALE = 1.5;
/** The share of a slide's page that its notes can take before they continue on the next page. */
const MAX_SLIDE_NOTES_SHARE = 0.45;
const PATH_SEGMENT_COUNT = 3;
const PATH_SEGMENT_LENGTH = 40;

type PlanInput = Pick<ExportContext, 'document' | 'title' | 'layoutOptions' | 'options'>;
/** `area` is the page without its margins. */
type PlanContext = PlanInput & { pageSize: Size; area: Size };
type PageContent = Omit<PdfPage, 'footer'>;

function requirePageCount(pageCount: number): void {
  if (pageCount <= MAX_PAGE_COUNT) return;
  throw new ExportLimitError(`A PDF holds up to ${MAX_PAGE_COUNT} pages. Markdown and OPML have no limit.`);
}

function subtractHeight(area: Size, height: number): Size {
  return { width: area.width, height: area.height - height };
}

/** Lays out a topic and `maxDepth` levels below it. */
function createLayoutToDepth(
  { document, layoutOptions }: PlanContext,
  focusTopicId: string,
  maxDepth: number,
): MapLayout {
  const foldOverrides = new Map<string, boolean>();
  document.walkBranch(focusTopicId, ({ id }, depth) => {
    foldOverrides.set(id, depth === maxDepth);
    return depth < maxDepth;
  });
  return createStaticLayout(document, { ...layoutOptions, focusTopicId, foldOverrides });
}

/** The title, above as many levels of the map as stay readable on one page. */
function createOverview(context: PlanContext): { pages: PageContent[]; topicCount: number; scale: number } {
  const titleBlocks = createTextBlocks(context.title, 'title', context.area.width);
  const sceneSize = subtractHeight(context.area, getTotalHeight(titleBlocks));
  const createScene = (depth: number): SceneBlock =>
    createFittedBlock(createLayoutToDepth(context, ROOT_TOPIC_ID, depth), sceneSize, MAX_SCENE_SCALE);
  let scene = createScene(1);
  for (let depth = 2; listVisibleNodes(scene.layout).some(({ hiddenCount }) => hiddenCount > 0); depth += 1) {
    const deeperScene = createScene(depth);
    if (deeperScene.scale < MIN_OVERVIEW_SCALE) break;
    scene = deeperScene;
  }
  const pages = createPages(context, [...titleBlocks, scene]);
  return { pages, topicCount: listVisibleNodes(scene.layout).length, scale: scene.scale };
}

/** The nearest ancestors of a topic, as in "Research › Interviews". The root is implied. */
function createPathBlocks({ document, area }: PlanContext, topicId: string): Block[] {
  const ancestorIds = document.getAncestorIds(topicId).filter((id) => id !== ROOT_TOPIC_ID);
  const labels = ancestorIds.slice(0, PATH_SEGMENT_COUNT).map((id) => {
    const label = getTopicLabel(document.getTopic(id)?.text ?? '');
    return label.length > PATH_SEGMENT_LENGTH ? `${truncateText(label, PATH_SEGMENT_LENGTH)}…` : label;
  });
  return labels.length === 0 ? [] : createTextBlocks(labels.reverse().join(' › '), 'path', area.width);
}

function createTopicDetails({ document, options, area }: PlanContext, topicId: string): Block[] {
  const topic = document.getTopic(topicId);
  return topic ? createDetailBlocks(document, topic, options.pdfIncludesNotes, area.width) : [];
}

function createBranchBlocks(context: PlanContext): Block[] {
  const { document, layoutOptions, area } = context;
  const maxSize = {
    width: area.width / LEGIBLE_SCALE - 2 * SCENE_PADDING,
    height:
      (area.height - PATH_SEGMENT_COUNT * TEXT_STYLES.path.lineHeight) / LEGIBLE_SCALE - 2 * SCENE_PADDING,
  };
  const branchBlocks = splitBranches(document, layoutOptions, maxSize).flatMap((layout) => {
    const nodes = listVisibleNodes(layout);
    const pathBlocks = createPathBlocks(context, nodes[0]?.topic.id ?? ROOT_TOPIC_ID);
    return [
      ...pathBlocks,
      ...createSlicedBlocks(layout, subtractHeight(area, getTotalHeight(pathBlocks))),
      // A folded topic's details follow its own layout.
      ...nodes.flatMap(({ topic, hiddenCount }) =>
        hiddenCount > 0 ? [] : createTopicDetails(context, topic.id),
      ),
    ];
  });
  return [...createTopicDetails(context, ROOT_TOPIC_ID), ...branchBlocks];
}

function createSlideBlocks(context: PlanContext, topicId: string): Block[] {
  const layout = createLayoutToDepth(context, topicId, 1);
  const pathBlocks = createPathBlocks(context, topicId);
  const area = subtractHeight(context.area, getTotalHeight(pathBlocks));
  const detailBlocks = createTopicDetails(context, topicId);
  const detailHeight = Math.min(getTotalHeight(detailBlocks), area.height * MAX_SLIDE_NOTES_SHARE);
  const fittedBlock = createFittedBlock(layout, subtractHeight(area, detailHeight), MAX_SCENE_SCALE);
  const sceneBlocks = fittedBlock.scale >= LEGIBLE_SCALE ? [fittedBlock] : createSlicedBlocks(layout, area);
  return [...pathBlocks, ...sceneBlocks, ...detailBlocks];
}

function createContext(input: PlanInput, pageSize: Size): PlanContext {
  const area = {
    width: pageSize.width - 2 * PAGE_MARGINS.horizontal,
    height: pageSize.height - PAGE_MARGINS.top - PAGE_MARGINS.bottom,
  };
  return { ...input, pageSize, area };
}

function createPages({ pageSize, area }: PlanContext, blocks: Block[]): PageContent[] {
  return paginateBlocks(blocks, area.height).map((pageBlocks) => ({ size: pageSize, blocks: pageBlocks }));
}

/** Takes the orientation that shows more topics, or else the one that shows them larger. */
function planOverviewPages(input: PlanInput): PageContent[] {
  const landscape = createOverview(createContext(input, A4_LANDSCAPE));
  if (input.options.pdfGrouping === 'slide') return landscape.pages;
  const portrait = createOverview(createContext(input, A4_PORTRAIT));
  const isPortraitBetter =
    portrait.topicCount === landscape.topicCount
      ? portrait.scale > landscape.scale
      : portrait.topicCount > landscape.topicCount;
  return isPortraitBetter ? portrait.pages : landscape.pages;
}

function planBodyPages(input: PlanInput): PageContent[] {
  // With every branch laid out automatically to the right, pages read alike and can be cut between topics.
  const document = copyDocument(input.document, { side: 'right', x: 0, y: 0, collapsed: false });
  if (input.options.pdfGrouping === 'branch') {
    const context = createContext({ ...input, document }, A4_PORTRAIT);
    return createPages(context, createBranchBlocks(context));
  }
  const context = createContext({ ...input, document }, A4_LANDSCAPE);
  const slideIds = getSlideIds(document);
  requirePageCount(slideIds.length);
  return slideIds.flatMap((topicId) => createPages(context, createSlideBlocks(context, topicId)));
}

/** Throws ExportLimitError when the PDF would have too many pages. */
export function planPages(input: PlanInput): PdfPage[] {
  const pages = [...planOverviewPages(input), ...planBodyPages(input)];
  requirePageCount(pages.length);
  return pages.map((page, index) => ({
    ...page,
    footer: { title: input.title, pageLabel: `${index + 1} / ${pages.length}` },
  }));
}
