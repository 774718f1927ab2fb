import { createStaticLayout, type StaticLayoutOptions } from '@/src/lib/canvas/staticLayout';
import type { Size } from '@/src/lib/model/layout/geometry';
import type { LayoutNode } from '@/src/lib/model/layout/layoutNode';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';

/** Width reserved for the hidden count beside a folded topic, in map units. */
const HIDDEN_COUNT_WIDTH = 44;

function getBranchHeight(node: LayoutNode): number {
  return node.bottom - node.top;
}

/** The topics whose children would reach further than `maxRight` from the centre of `node`. */
function findWidthFolds(node: LayoutNode, maxRight: number): string[] {
  return node.children.flatMap((child) => {
    const childMaxRight = maxRight - child.offsetX;
    const overflows = child.children.some(({ offsetX, width }) => offsetX + width / 2 > childMaxRight);
    return overflows ? [child.topic.id] : findWidthFolds(child, childMaxRight);
  });
}

/** The fewest children to fold so that `node` fits. When no folding is enough, those that alone are too tall. */
function findHeightFolds(node: LayoutNode, maxHeight: number): string[] {
  const getSaving = (child: LayoutNode): number => getBranchHeight(child) - child.height;
  const foldedIds: string[] = [];
  let excess = getBranchHeight(node) - maxHeight;
  for (const child of [...node.children].sort((first, second) => getSaving(second) - getSaving(first))) {
    if (excess <= 0) break;
    excess -= getSaving(child);
    foldedIds.push(child.topic.id);
  }
  if (excess <= 0) return foldedIds;
  return node.children.filter((child) => getBranchHeight(child) > maxHeight).map(({ topic }) => topic.id);
}

/** The nodes that `layout` shows, in depth-first order. */
export function listVisibleNodes(layout: MapLayout): LayoutNode[] {
  const listBranch = (node: LayoutNode): LayoutNode[] => [node, ...node.children.flatMap(listBranch)];
  const topNode = layout.getTopTopic()?.node;
  return topNode ? listBranch(topNode) : [];
}

/**
 * Divides a one-sided, unfolded map into layouts of about `maxSize` map units, in reading order.
 * What does not fit in a branch's layout is folded there and follows as a layout of its own.
 */
export function splitBranches(
  document: MapDocument,
  layoutOptions: StaticLayoutOptions,
  maxSize: Size,
): MapLayout[] {
  const fullLayout = createStaticLayout(document, layoutOptions);
  const createLayout = (focusTopicId: string, foldedIds: string[]): MapLayout =>
    createStaticLayout(document, {
      ...layoutOptions,
      focusTopicId,
      foldOverrides: new Map(foldedIds.map((id) => [id, true])),
    });

  const splitBranch = (topicId: string): MapLayout[] => {
    const fullNode = fullLayout.getPlacedTopic(topicId)?.node;
    if (!fullNode) return [];
    const widthFolds = findWidthFolds(fullNode, maxSize.width - HIDDEN_COUNT_WIDTH - fullNode.width / 2);
    const narrowedNode = createLayout(topicId, widthFolds).getTopTopic()?.node ?? fullNode;
    const layout = createLayout(topicId, [...widthFolds, ...findHeightFolds(narrowedNode, maxSize.height)]);
    const foldedNodes = listVisibleNodes(layout).filter(({ hiddenCount }) => hiddenCount > 0);
    return [layout, ...foldedNodes.flatMap(({ topic }) => splitBranch(topic.id))];
  };
  return document.getChildIds(ROOT_TOPIC_ID).flatMap(splitBranch);
}
