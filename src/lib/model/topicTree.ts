import { ROOT_TOPIC_ID, type Topic } from './records';

const NO_IDS: readonly string[] = [];

interface TreeNode {
  readonly id: string;
  storedParentId: string | null;
  /** The node of `storedParentId`, as of the last walk that passed this node. */
  storedParent: TreeNode | undefined;
  order: number;
  isRemoved: boolean;
  /** The parent after repair. */
  parent: TreeNode | undefined;
  siblingIndex: number;
  children: TreeNode[];
  childIds: readonly string[];
  /** The number of the last walk towards the root that passed this node. */
  walkNumber: number;
}

function createNode(id: string): TreeNode {
  return {
    id,
    storedParentId: null,
    storedParent: undefined,
    order: 0,
    isRemoved: false,
    parent: undefined,
    siblingIndex: 0,
    children: [],
    childIds: NO_IDS,
    walkNumber: 0,
  };
}

function compareSiblings(first: TreeNode, second: TreeNode): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/**
 * Parent and child index over the live topics, updated incrementally.
 * Concurrent edits can leave orphans and cycles. Both are repaired on read, identically on every client:
 * an orphan, and the smallest id of a cycle, become children of the root.
 */
export class TopicTree {
  private readonly root = createNode(ROOT_TOPIC_ID);
  private readonly nodes = new Map([[ROOT_TOPIC_ID, this.root]]);
  private repairedNodes = new Set<TreeNode>();
  private walkCount = 0;

  getParentId(topicId: string): string | null {
    return this.nodes.get(topicId)?.parent?.id ?? null;
  }

  getChildIds(topicId: string): readonly string[] {
    return this.nodes.get(topicId)?.childIds ?? NO_IDS;
  }

  getSiblingIndex(topicId: string): number {
    return this.nodes.get(topicId)?.siblingIndex ?? 0;
  }

  isRepaired(topicId: string): boolean {
    const node = this.nodes.get(topicId);
    return node !== undefined && this.repairedNodes.has(node);
  }

  /**
   * Re-indexes topics that were added, moved, reordered or removed, and returns the ids whose child list changed.
   * With `attachOrphans` false, orphans stay unreachable because their parents may not have loaded yet.
   */
  updateTopics(
    movedTopics: readonly Topic[],
    removedIds: readonly string[],
    attachOrphans: boolean,
  ): Set<string> {
    const changedParents = new Set<TreeNode>();
    const candidates = [...this.repairedNodes];
    for (const topic of movedTopics) {
      if (topic.id === ROOT_TOPIC_ID) continue;
      const node = this.nodes.get(topic.id) ?? this.addNode(topic.id);
      node.storedParentId = topic.parentId;
      node.order = topic.order;
      if (node.parent) changedParents.add(node.parent);
      candidates.push(node);
    }
    for (const topicId of removedIds) {
      const node = this.nodes.get(topicId);
      if (!node || node === this.root) continue;
      this.nodes.delete(topicId);
      node.isRemoved = true;
      node.storedParent = undefined;
      candidates.push(node);
      node.children.forEach((child) => candidates.push(child));
    }
    this.repairedNodes = this.findNodesToRepair(candidates);

    const repairParent = attachOrphans ? this.root : undefined;
    for (const node of [...candidates, ...this.repairedNodes]) {
      const parent = this.repairedNodes.has(node) ? repairParent : node.storedParent;
      if (parent === node.parent) continue;
      if (node.parent) changedParents.add(node.parent);
      if (parent) changedParents.add(parent);
      node.parent = parent;
      parent?.children.push(node);
    }

    const changedParentIds = new Set<string>();
    for (const parent of changedParents) {
      parent.children = parent.children.filter((child) => child.parent === parent).sort(compareSiblings);
      parent.childIds = parent.children.map((child) => child.id);
      parent.children.forEach((child, index) => (child.siblingIndex = index));
      changedParentIds.add(parent.id);
    }
    return changedParentIds;
  }

  private addNode(topicId: string): TreeNode {
    const node = createNode(topicId);
    this.nodes.set(topicId, node);
    return node;
  }

  /** Walks from each candidate towards the root, passing every node at most once. */
  private findNodesToRepair(candidates: TreeNode[]): Set<TreeNode> {
    const repairedNodes = new Set<TreeNode>();
    const firstWalkNumber = this.walkCount + 1;
    for (const candidate of candidates) {
      if (candidate.isRemoved) continue;
      this.walkCount += 1;
      let node: TreeNode | undefined = candidate;
      while (node && node !== this.root && node.walkNumber < firstWalkNumber) {
        node.walkNumber = this.walkCount;
        node.storedParent = node.storedParentId === null ? undefined : this.nodes.get(node.storedParentId);
        if (!node.storedParent) repairedNodes.add(node);
        node = node.storedParent;
      }
      if (node?.walkNumber === this.walkCount) repairedNodes.add(this.findSmallestInCycle(node));
    }
    return repairedNodes;
  }

  private findSmallestInCycle(start: TreeNode): TreeNode {
    let smallest = start;
    for (let node = start.storedParent; node && node !== start; node = node.storedParent) {
      if (node.id < smallest.id) smallest = node;
    }
    return smallest;
  }
}
