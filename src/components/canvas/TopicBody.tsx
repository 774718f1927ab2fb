import { use, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import type { MapTheme } from '@/constants/mapThemes';
import { BRANCH_WIDTH } from '@/src/lib/canvas/scene';
import { getCornerRadius, getSurfaceColors, getTopicShape } from '@/src/lib/canvas/topicAppearance';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';

import { GlidingView, type SurfaceStyle } from './GlidingView';
import { StaticSceneContext } from './staticSceneContext';
import { TopicContent } from './TopicContent';

const ROOT_GLOW = { radius: 22, hexAlpha: '5C' } as const;

interface TopicBodyProps extends Omit<ViewProps, 'style'> {
  placed: PlacedTopic;
  theme: MapTheme;
  renderScale: number;
  opacity: number;
}

/** A topic's shape and content. */
export function TopicBody({
  placed,
  theme,
  renderScale,
  opacity,
  ...viewProps
}: TopicBodyProps): ReactElement {
  const colors = getSurfaceColors(theme, placed);
  const isLine = getTopicShape(theme, placed) === 'line';
  const borderWidth = isLine ? 0 : renderScale;
  const style: SurfaceStyle = { opacity, backgroundColor: colors.fill, borderColor: colors.border };
  if (isLine) {
    style.borderBottomWidth = BRANCH_WIDTH * renderScale;
  } else {
    style.borderWidth = borderWidth;
    style.borderRadius = getCornerRadius(theme, placed) * renderScale;
    if (placed.depth === 0 && !use(StaticSceneContext))
      style.boxShadow = `0 0 ${ROOT_GLOW.radius * renderScale}px ${colors.fill}${ROOT_GLOW.hexAlpha}`;
  }
  return (
    <GlidingView {...viewProps} frame={placed} renderScale={renderScale} style={style}>
      <TopicContent
        box={placed.node.box}
        theme={theme}
        fill={colors.fill}
        textColor={placed.node.topic.textColor}
        renderScale={renderScale}
        borderWidth={borderWidth}
      />
    </GlidingView>
  );
}
