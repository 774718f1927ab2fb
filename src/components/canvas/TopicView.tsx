import { memo, type ReactElement } from 'react';

import type { MapTheme } from '@/constants/mapThemes';
import {
  hasChildren,
  hasFoldToggle,
  type LayoutNode,
  type PlacedTopic,
} from '@/src/lib/model/layout/layoutNode';
import { formatCount, getTopicLabel } from '@/src/lib/model/text';

import { arePlacedPropsEqual } from './arePlacedPropsEqual';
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

function getAccessibleName({ box, hiddenCount }: LayoutNode): string {
  const parts = [getTopicLabel(box.text)];
  if (box.checkbox) parts.push(box.checkbox === 'checked' ? 'task done' : 'open task');
  parts.push(...box.badges.map((badge) => badge.description));
  if (hiddenCount > 0) parts.push(formatCount(hiddenCount, 'hidden topic'));
  return parts.join(', ');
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
}, arePlacedPropsEqual);
