import { memo, type ReactElement } from 'react';

import type { MapTheme } from '@/constants/mapThemes';
import { hasFoldToggle, type LayoutNode, type PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import { formatCount, getTopicLabel } from '@/src/lib/model/text';

import { DIMMED_OPACITY } from './canvasStyles';
import { FoldToggle } from './FoldToggle';
import { TopicBody } from './TopicBody';

const LEAF_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'More actions' }];
const PARENT_ACTIONS = [...LEAF_ACTIONS, { name: 'toggleFold', label: 'Fold or unfold' }];

interface TopicViewProps {
  placed: PlacedTopic;
  theme: MapTheme;
  renderScale: number;
  isSelected: boolean;
  isDimmed: boolean;
  onAccessibilityAction?: (topicId: string, actionName: string) => void;
}

function hasChildren({ children, hiddenCount }: LayoutNode): boolean {
  return children.length > 0 || hiddenCount > 0;
}

function getAccessibleName({ box, hiddenCount }: LayoutNode): string {
  const parts = [getTopicLabel(box.text)];
  if (box.checkbox) parts.push(box.checkbox === 'checked' ? 'task done' : 'open task');
  parts.push(...box.badges.map((badge) => badge.description));
  if (hiddenCount > 0) parts.push(formatCount(hiddenCount, 'hidden topic'));
  return parts.join(', ');
}

/** Every scene has new PlacedTopic objects, so they are compared by the values that affect drawing. */
function areTopicsDrawnAlike(previous: PlacedTopic, next: PlacedTopic): boolean {
  return (
    previous.x === next.x &&
    previous.y === next.y &&
    previous.branchIndex === next.branchIndex &&
    previous.node.topic === next.node.topic &&
    previous.node.box === next.node.box &&
    previous.node.side === next.node.side &&
    previous.node.hiddenCount === next.node.hiddenCount &&
    hasChildren(previous.node) === hasChildren(next.node)
  );
}

function arePropsEqual(previous: TopicViewProps, next: TopicViewProps): boolean {
  return (
    areTopicsDrawnAlike(previous.placed, next.placed) &&
    previous.theme === next.theme &&
    previous.renderScale === next.renderScale &&
    previous.isSelected === next.isSelected &&
    previous.isDimmed === next.isDimmed &&
    previous.onAccessibilityAction === next.onAccessibilityAction
  );
}

export const TopicView = memo(function TopicView({
  placed,
  theme,
  renderScale,
  isSelected,
  isDimmed,
  onAccessibilityAction,
}: TopicViewProps): ReactElement {
  const { id, node } = placed;
  const isParent = hasChildren(node);
  const opacity = isDimmed ? DIMMED_OPACITY : 1;
  return (
    <>
      <TopicBody
        placed={placed}
        theme={theme}
        renderScale={renderScale}
        opacity={opacity}
        testID={`topic-${id}`}
        accessible
        role="treeitem"
        aria-label={getAccessibleName(node)}
        aria-selected={isSelected}
        aria-disabled={isDimmed}
        aria-expanded={isParent ? node.hiddenCount === 0 : undefined}
        accessibilityActions={isParent ? PARENT_ACTIONS : LEAF_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onAccessibilityAction?.(id, nativeEvent.actionName)}
      />
      {hasFoldToggle(placed, isSelected) && (
        <FoldToggle placed={placed} theme={theme} renderScale={renderScale} opacity={opacity} />
      )}
    </>
  );
}, arePropsEqual);
