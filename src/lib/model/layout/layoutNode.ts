import { ROOT_TOPIC_ID, type BranchSide, type Topic } from '../records';
import type { Frame, Rect } from './geometry';
import { measureText } from './textWidth';
import { BADGE_FONT, type TopicBox } from './topicBox';

const LEVEL_GAP = 32;
export const SIBLING_GAP = 16;
const MAIN_BRANCH_GAP = 30;
const FOLD_TOGGLE = { gap: 5, height: 20, paddingX: 7 } as const;

/** A topic's cached layout. The inherited Rect bounds its visible branch, relative to the topic's centre. */
export interface LayoutNode extends Rect {
  topic: Topic;
  box: TopicBox;
  width: number;
  height: number;
  /** The direction in which the branch grows. */
  side: BranchSide;
  /** Empty when the topic is folded. */
  children: readonly LayoutNode[];
  /** The number of descendants that folding hides. */
  hiddenCount: number;
  /** The height that the branch takes among its siblings. Manually positioned topics take none. */
  stackHeight: number;
  /** Set by the parent's layout: the offset between the two centres, and the index among its children. */
  offsetX: number;
  offsetY: number;
  siblingIndex: number;
}

/** A topic at its absolute position. Created on demand, only for topics that a query returns. */
export interface PlacedTopic extends Frame {
  id: string;
  node: LayoutNode;
  /** Null for the top topic of the layout. */
  parent: PlacedTopic | null;
  depth: number;
  /** Index of the main branch that contains the topic. It selects the branch colour. */
  branchIndex: number;
}

export function getSideSign(side: BranchSide): 1 | -1 {
  return side === 'right' ? 1 : -1;
}

export function hasManualPosition(topic: Topic): boolean {
  return topic.x !== 0 || topic.y !== 0;
}

/** Counts folded children too. */
export function hasChildren({ children, hiddenCount }: LayoutNode): boolean {
  return children.length > 0 || hiddenCount > 0;
}

function getFoldToggleWidth(hiddenCount: number): number {
  if (hiddenCount === 0) return FOLD_TOGGLE.height;
  return Math.ceil(measureText(String(hiddenCount), BADGE_FONT)) + 2 * FOLD_TOGGLE.paddingX;
}

/** The hidden count or fold button, beside the edge that the children attach to. */
export function getFoldToggleFrame({ x, y, width: topicWidth, node }: PlacedTopic): Frame {
  const { fontScale } = node.box;
  const width = getFoldToggleWidth(node.hiddenCount) * fontScale;
  const distance = topicWidth / 2 + FOLD_TOGGLE.gap + width / 2;
  return { x: x + getSideSign(node.side) * distance, y, width, height: FOLD_TOGGLE.height * fontScale };
}

export function hasFoldToggle({ node, parent }: PlacedTopic, isSelected: boolean): boolean {
  return node.hiddenCount > 0 || (isSelected && parent !== null && node.children.length > 0);
}

export function placeChild(parent: PlacedTopic, node: LayoutNode): PlacedTopic {
  return {
    id: node.topic.id,
    node,
    parent,
    x: parent.x + node.offsetX,
    y: parent.y + node.offsetY,
    width: node.width,
    height: node.height,
    depth: parent.depth + 1,
    branchIndex: parent.depth === 0 ? node.siblingIndex : parent.branchIndex,
  };
}

/** Stacks the automatically positioned children on `side`, centred on the parent. Their bands never overlap. */
function stackChildren(parent: LayoutNode, side: BranchSide): void {
  const gap = parent.topic.id === ROOT_TOPIC_ID ? MAIN_BRANCH_GAP : SIBLING_GAP;
  const children = parent.children.filter((child) => child.side === side && !hasManualPosition(child.topic));
  const totalHeight = children.reduce((height, child) => height + child.stackHeight + gap, -gap);
  const sign = getSideSign(side);
  let top = -totalHeight / 2;
  for (const child of children) {
    child.offsetX = sign * (parent.width / 2 + LEVEL_GAP * parent.box.fontScale + child.width / 2);
    child.offsetY = top + child.stackHeight / 2;
    top += child.stackHeight + gap;
  }
  parent.stackHeight = Math.max(parent.stackHeight, totalHeight);
}

function positionChildren(parent: LayoutNode): void {
  stackChildren(parent, 'right');
  stackChildren(parent, 'left');
  parent.children.forEach((child, index) => {
    child.siblingIndex = index;
    if (hasManualPosition(child.topic)) {
      child.offsetX = child.topic.x;
      child.offsetY = child.topic.y;
    }
    parent.left = Math.min(parent.left, child.offsetX + child.left);
    parent.top = Math.min(parent.top, child.offsetY + child.top);
    parent.right = Math.max(parent.right, child.offsetX + child.right);
    parent.bottom = Math.max(parent.bottom, child.offsetY + child.bottom);
  });
}

export function createLayoutNode({
  topic,
  box,
  side,
  children,
  hiddenCount,
}: Pick<LayoutNode, 'topic' | 'box' | 'side' | 'children' | 'hiddenCount'>): LayoutNode {
  const width = box.width * box.fontScale;
  const height = box.height * box.fontScale;
  const toggleExtent =
    hiddenCount > 0 ? FOLD_TOGGLE.gap + getFoldToggleWidth(hiddenCount) * box.fontScale : 0;
  const node: LayoutNode = {
    topic,
    box,
    width,
    height,
    side,
    children,
    hiddenCount,
    stackHeight: height,
    offsetX: 0,
    offsetY: 0,
    siblingIndex: 0,
    left: -width / 2 - (side === 'left' ? toggleExtent : 0),
    top: -height / 2,
    right: width / 2 + (side === 'right' ? toggleExtent : 0),
    bottom: height / 2,
  };
  if (children.length > 0) positionChildren(node);
  return node;
}
