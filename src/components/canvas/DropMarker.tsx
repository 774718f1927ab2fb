import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { MapTheme } from '@/constants/mapThemes';
import { colors, radii } from '@/constants/tokens';
import type { TouchController } from '@/src/lib/canvas/touchController';
import { SIBLING_GAP } from '@/src/lib/model/layout/layoutNode';

import { canvasStyles, getFrameStyle } from './canvasStyles';
import { TopicRing } from './TopicRing';

const INSERTION_BAR_HEIGHT = 4;
/** Makes the bar show on both sides of the dragged topic. */
const INSERTION_BAR_OVERHANG = 16;

interface DropMarkerProps {
  touchController: TouchController;
  theme: MapTheme;
  renderScale: number;
}

/** Marks where a dragged topic would go: a ring on its new parent, or a bar between its new siblings. */
export function DropMarker({ touchController, theme, renderScale }: DropMarkerProps): ReactElement | null {
  const target = useStore(touchController.dragStore, (state) => state.target);
  if (!target || target.kind === 'position') return null;
  const { kind, reference } = target;
  if (kind === 'reparent' || kind === 'invalid') {
    const color = kind === 'invalid' ? colors.danger : theme.rootFill;
    return (
      <TopicRing
        key={reference.id}
        testID="drop-marker"
        placed={reference}
        theme={theme}
        renderScale={renderScale}
        color={color}
        isOuter
      />
    );
  }
  const frame = {
    x: reference.x,
    y: reference.y + ((kind === 'after' ? 1 : -1) * (reference.height + SIBLING_GAP)) / 2,
    width: reference.width + 2 * INSERTION_BAR_OVERHANG,
    height: INSERTION_BAR_HEIGHT,
  };
  return (
    <View
      testID="drop-marker"
      style={[
        canvasStyles.origin,
        getFrameStyle(frame, renderScale),
        { borderRadius: radii.pill, backgroundColor: theme.rootFill },
      ]}
    />
  );
}
