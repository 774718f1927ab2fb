import { isTopicFolded, type FoldOverrides } from '../folding';
import type { MapDocument } from '../mapDocument';
import { ROOT_TOPIC_ID, type BranchSide, type Connection, type Topic } from '../records';
import { doRectsIntersect, getFrameRect, type Point, type Rect } from './geometry';
import {
  createLayoutNode,
  hasManualPosition,
  placeChild,
  type LayoutNode,
  type PlacedTopic,
} from './layoutNode';
import { listTopicBadges } from './topicBadges';
import { areBoxesEqual, getTopicMetrics, measureTopicBox, type TopicBox } from './topicBox';

export interface LayoutOptions {
  foldOverrides: FoldOverrides;
  /** Lays out only this topic's branch. */
  focusTopicId: string | null;
  /** Replaces the stored text of one topic. */
  draft: { topicId: string; text: string } | null;
  fontScale: number;
  /** The reader's calendar date, "YYYY-MM-DD". */
  today: string;
  isKnownIcon: (name: string) => boolean;
}

const NO_CHILDREN: readonly LayoutNode[] = [];

function getChangedFoldIds(previous: FoldOverrides, next: FoldOverrides): string[] {
  if (previous === next) return [];
  return [...previous.keys(), ...next.keys()].filter((id) => previous.get(id) !== next.get(id));
}

/**
 * Two-sided tree layout, computed on demand and cached by topic.
 * Positions are relative to the parent, so an edit recomputes only the edited topic and its ancestors.
 */
export class MapLayout {
  /** The centre of the top topic. Every position that the layout returns includes it. */
  origin: Point = { x: 0, y: 0 };
  private readonly nodesById = new Map<string, LayoutNode>();
  /** Boxes from before the last invalidation. An equal one is reused, so that its view does not re-render. */
  private readonly previousBoxesById = new Map<string, TopicBox>();

  constructor(
    readonly document: MapDocument,
    private options: LayoutOptions,
  ) {}

  setOptions(options: LayoutOptions): void {
    const previous = this.options;
    this.options = options;
    if (previous.fontScale !== options.fontScale || previous.today !== options.today) this.invalidateAll();
    this.invalidateTopics(getChangedFoldIds(previous.foldOverrides, options.foldOverrides));
    if (previous.draft !== options.draft) {
      this.invalidateTopics([previous.draft, options.draft].flatMap((draft) => draft?.topicId ?? []));
    }
  }

  invalidateAll(): void {
    this.nodesById.clear();
  }

  invalidateTopics(topicIds: Iterable<string>): void {
    const visitedIds = new Set<string>();
    for (const topicId of topicIds) {
      let id: string | null = topicId;
      while (id !== null && !visitedIds.has(id)) {
        visitedIds.add(id);
        const node = this.nodesById.get(id);
        if (node) this.previousBoxesById.set(id, node.box);
        this.nodesById.delete(id);
        id = this.document.getParentId(id);
      }
    }
  }

  /** The focused topic, or else the root. Undefined until the root has loaded. */
  getTopTopic(): PlacedTopic | undefined {
    const { document } = this;
    const topic =
      document.getTopic(this.options.focusTopicId ?? ROOT_TOPIC_ID) ?? document.getTopic(ROOT_TOPIC_ID);
    if (!topic) return undefined;
    const pathIds = [topic.id, ...document.getAncestorIds(topic.id)].reverse();
    const side = pathIds.reduce<BranchSide>((parentSide, id, depth) => {
      const pathTopic = document.getTopic(id);
      return pathTopic && depth > 0 ? this.getSide(pathTopic, depth, parentSide) : parentSide;
    }, 'right');
    const depth = pathIds.length - 1;
    const node = this.getNode(topic, depth, side);
    this.previousBoxesById.clear();
    const branchIndex = pathIds[1] === undefined ? 0 : document.getSiblingIndex(pathIds[1]);
    const { width, height } = node;
    return { id: topic.id, node, parent: null, ...this.origin, width, height, depth, branchIndex };
  }

  /** Undefined for a topic that is deleted, folded away or outside the focus. */
  getPlacedTopic(topicId: string): PlacedTopic | undefined {
    return this.createTopicPlacer()(topicId);
  }

  /** A getPlacedTopic for many calls, which places each ancestor once. It is valid until the layout changes. */
  createTopicPlacer(): (topicId: string) => PlacedTopic | undefined {
    const topTopic = this.getTopTopic();
    const placedById = new Map(topTopic && [[topTopic.id, topTopic]]);
    const placeTopic = (topicId: string): PlacedTopic | undefined => {
      const cached = placedById.get(topicId);
      if (cached) return cached;
      const node = this.nodesById.get(topicId);
      const parentId = this.document.getParentId(topicId);
      if (!node || parentId === null) return undefined;
      const parent = placeTopic(parentId);
      if (!parent || parent.node.hiddenCount > 0) return undefined;
      const placed = placeChild(parent, node);
      placedById.set(topicId, placed);
      return placed;
    };
    return placeTopic;
  }

  /** At least the connections between visible topics. A small part of a map does not list all of the map's. */
  listConnections(): Connection[] {
    const { document } = this;
    if (!this.getTopTopic()) return [];
    if (document.countRecords('connections') <= this.nodesById.size) return document.getConnections();
    return [...this.nodesById.keys()].flatMap((topicId) =>
      document.getTopicConnections(topicId).filter(({ fromTopicId }) => fromTopicId === topicId),
    );
  }

  /** Visits, parents first, every topic whose branch bounds intersect `region`. */
  visitBranches(region: Rect, visit: (placed: PlacedTopic) => void): void {
    const visitBranch = (placed: PlacedTopic): void => {
      visit(placed);
      for (const child of placed.node.children) {
        const y = placed.y + child.offsetY;
        if (y + child.bottom < region.top || y + child.top > region.bottom) continue;
        const x = placed.x + child.offsetX;
        if (x + child.right < region.left || x + child.left > region.right) continue;
        visitBranch(placeChild(placed, child));
      }
    };
    const topTopic = this.getTopTopic();
    if (topTopic) visitBranch(topTopic);
  }

  findTopics(region: Rect): PlacedTopic[] {
    const topics: PlacedTopic[] = [];
    this.visitBranches(region, (placed) => {
      if (doRectsIntersect(getFrameRect(placed), region)) topics.push(placed);
    });
    return topics;
  }

  private getSide(topic: Topic, depth: number, parentSide: BranchSide): BranchSide {
    if (hasManualPosition(topic)) return topic.x < 0 ? 'left' : 'right';
    return depth === 1 ? this.document.getBranchSide(topic.id) : parentSide;
  }

  private getNode(topic: Topic, depth: number, side: BranchSide): LayoutNode {
    const cached = this.nodesById.get(topic.id);
    const cachedBox = cached?.box.metrics === getTopicMetrics(depth) ? cached.box : undefined;
    if (cachedBox && cached?.side === side) return cached;

    const childIds = this.document.getChildIds(topic.id);
    const isFolded = childIds.length > 0 && isTopicFolded(topic, this.options.foldOverrides);
    const node = createLayoutNode({
      topic,
      box: cachedBox ?? this.measureTopic(topic, depth),
      side,
      children:
        isFolded || childIds.length === 0 ? NO_CHILDREN : this.getChildNodes(childIds, depth + 1, side),
      hiddenCount: isFolded ? this.document.getBranchStats(topic.id).topicCount - 1 : 0,
    });
    this.nodesById.set(topic.id, node);
    return node;
  }

  private getChildNodes(childIds: readonly string[], depth: number, parentSide: BranchSide): LayoutNode[] {
    const nodes: LayoutNode[] = [];
    for (const childId of childIds) {
      const child = this.document.getTopic(childId);
      if (child) nodes.push(this.getNode(child, depth, this.getSide(child, depth, parentSide)));
    }
    return nodes;
  }

  private measureTopic(topic: Topic, depth: number): TopicBox {
    const { draft, fontScale, today, isKnownIcon } = this.options;
    const task = this.document.getTask(topic.id);
    const checkboxState = task?.done ? 'checked' : 'unchecked';
    const box = measureTopicBox(
      {
        text: draft?.topicId === topic.id ? draft.text : topic.text,
        icon: topic.icon !== null && isKnownIcon(topic.icon) ? topic.icon : null,
        checkbox: task ? checkboxState : null,
        badges: listTopicBadges(this.document, topic, today),
      },
      getTopicMetrics(depth),
      fontScale,
    );
    const previousBox = this.previousBoxesById.get(topic.id);
    return previousBox && areBoxesEqual(previousBox, box) ? previousBox : box;
  }
}
