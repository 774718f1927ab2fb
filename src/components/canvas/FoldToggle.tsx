import type { ReactElement } from 'react';

import type { MapTheme } from '@/constants/mapThemes';
import { getBranchColor } from '@/src/lib/canvas/topicAppearance';
import { getFoldToggleFrame, type PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import { BADGE_FONT } from '@/src/lib/model/layout/topicBox';

import { CanvasText } from './CanvasText';
import { GlidingView } from './GlidingView';

const MINUS_SIGN = '−';

interface FoldToggleProps {
  placed: PlacedTopic;
  theme: MapTheme;
  renderScale: number;
  opacity: number;
}

/** The hidden count of a folded topic, or the fold button of an unfolded one. */
export function FoldToggle({ placed, theme, renderScale, opacity }: FoldToggleProps): ReactElement {
  const { hiddenCount, box } = placed.node;
  const frame = getFoldToggleFrame(placed);
  const color = getBranchColor(theme, placed.branchIndex);
  const unit = renderScale * box.fontScale;
  return (
    <GlidingView
      aria-hidden
      testID={`fold-toggle-${placed.id}`}
      frame={frame}
      renderScale={renderScale}
      style={{
        opacity,
        backgroundColor: theme.background,
        borderColor: color,
        borderWidth: unit,
        borderRadius: frame.height * renderScale,
      }}
    >
      <CanvasText
        lines={[hiddenCount > 0 ? String(hiddenCount) : MINUS_SIGN]}
        font={BADGE_FONT}
        lineHeight={frame.height / box.fontScale}
        color={color}
        left={-1}
        top={-1}
        width={frame.width / box.fontScale}
        unit={unit}
      />
    </GlidingView>
  );
}
