import { memo, type ReactElement, type ReactNode } from 'react';

import type { MapTheme } from '@/constants/mapThemes';
import { getCornerRadius } from '@/src/lib/canvas/topicAppearance';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';

import { arePlacedPropsEqual } from './arePlacedPropsEqual';
import { GlidingView } from './GlidingView';

const RING = { width: 2, offset: 5, nestingStep: 3 } as const;

interface TopicRingProps {
  placed: PlacedTopic;
  theme: MapTheme;
  renderScale: number;
  color: string;
  /** Draws the ring outside another ring on the same topic. */
  isOuter?: boolean;
  testID: string;
  children?: ReactNode;
}

export const TopicRing = memo(function TopicRing({
  placed,
  theme,
  renderScale,
  color,
  isOuter = false,
  testID,
  children,
}: TopicRingProps): ReactElement {
  const offset = RING.offset + (isOuter ? RING.nestingStep : 0);
  return (
    <GlidingView
      testID={testID}
      frame={{
        x: placed.x,
        y: placed.y,
        width: placed.width + 2 * offset,
        height: placed.height + 2 * offset,
      }}
      renderScale={renderScale}
      style={{
        borderColor: color,
        borderWidth: RING.width * renderScale,
        borderRadius: (getCornerRadius(theme, placed) + offset) * renderScale,
      }}
    >
      {children}
    </GlidingView>
  );
}, arePlacedPropsEqual);
