import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MapTheme } from '@/constants/mapThemes';
import { getContrastColors } from '@/src/lib/canvas/topicAppearance';
import { CONNECTION_LABEL, type ConnectionCurve } from '@/src/lib/model/layout/connectionCurve';
import { BADGE_FONT } from '@/src/lib/model/layout/topicBox';

import { canvasStyles, DIMMED_OPACITY, getFrameStyle } from './canvasStyles';
import { CanvasText } from './CanvasText';

const CORNER_RADIUS = 10;

interface ConnectionLabelProps {
  curve: ConnectionCurve;
  theme: MapTheme;
  renderScale: number;
  isSelected: boolean;
  isDimmed: boolean;
}

export const ConnectionLabel = memo(function ConnectionLabel({
  curve: { connection, label },
  theme,
  renderScale,
  isSelected,
  isDimmed,
}: ConnectionLabelProps): ReactElement | null {
  if (!label) return null;
  const unit = renderScale * label.fontScale;
  return (
    <View
      accessible
      role="group"
      aria-label={`Connection: ${connection.label}`}
      aria-disabled={isDimmed}
      testID={`connection-label-${connection.id}`}
      style={[
        canvasStyles.origin,
        getFrameStyle(label.frame, renderScale),
        {
          opacity: isDimmed ? DIMMED_OPACITY : 1,
          borderRadius: CORNER_RADIUS * unit,
          backgroundColor: isSelected ? theme.rootFill : theme.topicFill,
        },
      ]}
    >
      <CanvasText
        lines={label.lines}
        font={BADGE_FONT}
        lineHeight={CONNECTION_LABEL.lineHeight}
        color={isSelected ? getContrastColors(theme.rootFill).text : theme.mutedColor}
        left={0}
        top={CONNECTION_LABEL.paddingY}
        width={label.frame.width / label.fontScale}
        unit={unit}
      />
    </View>
  );
});
