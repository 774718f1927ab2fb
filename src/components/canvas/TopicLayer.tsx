import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { isTopicDimmed, type Scene } from '@/src/lib/canvas/scene';

import { canvasStyles } from './canvasStyles';
import { ConnectionLabel } from './ConnectionLabel';
import { TopicView } from './TopicView';

interface TopicLayerProps {
  scene: Scene;
  renderScale: number;
  selectedTopicId?: string | null;
  selectedConnectionId?: string | null;
  draggedTopicId?: string;
  onAccessibilityAction?: (topicId: string, actionName: string) => void;
  /** Drawn under and over the topics, at the same render scale. */
  underlay?: ReactNode;
  overlay?: ReactNode;
}

/**
 * Topics and connection labels, positioned in map units. They are laid out `renderScale` times larger and
 * scaled back here, so that under the camera's transform their text is drawn at its size on screen.
 */
export function TopicLayer({
  scene,
  renderScale,
  selectedTopicId,
  selectedConnectionId,
  draggedTopicId,
  onAccessibilityAction,
  underlay,
  overlay,
}: TopicLayerProps): ReactElement {
  const { topics, theme, spotlightTopicId } = scene;
  const topicTree = useMemo(
    () => (
      <View role="tree" aria-label="Topics" style={canvasStyles.origin}>
        {topics.map((placed) => (
          <TopicView
            key={placed.id}
            placed={placed}
            theme={theme}
            renderScale={renderScale}
            isSelected={placed.id === selectedTopicId}
            isDimmed={placed.id === draggedTopicId || isTopicDimmed(placed, spotlightTopicId)}
            onAccessibilityAction={onAccessibilityAction}
          />
        ))}
      </View>
    ),
    [topics, theme, renderScale, selectedTopicId, draggedTopicId, spotlightTopicId, onAccessibilityAction],
  );
  return (
    // The key remounts the views at a new render scale, where they would otherwise glide to their new offsets.
    <View key={renderScale} style={[canvasStyles.origin, { transform: [{ scale: 1 / renderScale }] }]}>
      {underlay}
      {topicTree}
      {scene.curves.map((curve) => (
        <ConnectionLabel
          key={curve.connection.id}
          curve={curve}
          theme={theme}
          renderScale={renderScale}
          isSelected={curve.connection.id === selectedConnectionId}
          isDimmed={spotlightTopicId !== null}
        />
      ))}
      {overlay}
    </View>
  );
}
