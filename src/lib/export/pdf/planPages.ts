import { createStaticLayout } from '@/src/lib/canvas/staticLayout';
import type { Size } from '@/src/lib/model/layout/geometry';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { getSlideIds } from '@/src/lib/model/slides';
import { getTopicLabel, truncateText } from '@/src/lib/model/text';

import { copyDocument } from '../copyDocument';
import { ExportLimitError, type ExportContext } from '../exportTypes';
import { getTotalHeight, paginateBlocks } from './paginateBlocks';
import { PAGE_MARGINS, PAGE_SIZES, TEXT_STYLES, type Block, type PdfPage, type SceneBlock } from './pdfTypes';
import { createFittedBlock, createSlicedBlocks, LEGIBLE_SCALE, SCENE_PADDING } from './sceneBlocks';
import { listVisibleNodes, splitBranches } from './splitBranches';
import { createDetailBlocks, createTextBlocks } from './textBlocks';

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
type PlanContext = PlanInput & { area: Size };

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
function createOverviewBlocks(context: PlanContext): Block[] {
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
  return [...titleBlocks, scene];
}

/** The nearest ancestors of a topic: "Launch › Research". */
function describePath(document: MapDocument, topicId: string): string {
  const labels = document
    .getAncestorIds(topicId)
    .slice(0, PATH_SEGMENT_COUNT)
    .map((id) => {
      const label = getTopicLabel(document.getTopic(id)?.text ?? '');
      return label.length > PATH_SEGMENT_LENGTH ? `${truncateText(label, PATH_SEGMENT_LENGTH)}…` : label;
    });
  return labels.reverse().join(' › ');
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
    const pathBlocks = createTextBlocks(
      describePath(document, nodes[0]?.topic.id ?? ROOT_TOPIC_ID),
      'path',
      area.width,
    );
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
  const pathBlocks = createTextBlocks(describePath(context.document, topicId), 'path', context.area.width);
  const area = subtractHeight(context.area, getTotalHeight(pathBlocks));
  const detailBlocks = createTopicDetails(context, topicId);
  const detailHeight = Math.min(getTotalHeight(detailBlocks), area.height * MAX_SLIDE_NOTES_SHARE);
  const fittedBlock = createFittedBlock(layout, subtractHeight(area, detailHeight), MAX_SCENE_SCALE);
  const sceneBlocks = fittedBlock.scale >= LEGIBLE_SCALE ? [fittedBlock] : createSlicedBlocks(layout, area);
  return [...pathBlocks, ...sceneBlocks, ...detailBlocks];
}

/** Each section starts on a new page. */
function createSections(context: PlanContext): Block[][] {
  // With every branch laid out automatically to the right, pages read alike and can be cut between topics.
  const oneSidedContext = {
    ...context,
    document: copyDocument(context.document, { side: 'right', x: 0, y: 0, collapsed: false }),
  };
  if (context.options.pdfGrouping === 'branch')
    return [createOverviewBlocks(context), createBranchBlocks(oneSidedContext)];
  const slideIds = getSlideIds(context.document);
  requirePageCount(slideIds.length);
  return [
    createOverviewBlocks(context),
    ...slideIds.map((topicId) => createSlideBlocks(oneSidedContext, topicId)),
  ];
}

/** Throws ExportLimitError when the PDF would have too many pages. */
export function planPages(input: PlanInput): PdfPage[] {
  const size = PAGE_SIZES[input.options.pdfGrouping];
  const area = {
    width: size.width - 2 * PAGE_MARGINS.horizontal,
    height: size.height - PAGE_MARGINS.top - PAGE_MARGINS.bottom,
  };
  const pages = createSections({ ...input, area }).flatMap((blocks) => paginateBlocks(blocks, area.height));
  requirePageCount(pages.length);
  return pages.map((blocks, index) => ({
    size,
    blocks,
    footer: { title: input.title, pageLabel: `${index + 1} / ${pages.length}` },
  }));
}
