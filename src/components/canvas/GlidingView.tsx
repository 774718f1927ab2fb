import { use, type ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import {
  createCSSAnimatedComponent,
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

import type { Frame } from '@/src/lib/model/layout/geometry';

import { canvasStyles, getFrameStyle, GLIDE_DURATION_MS } from './canvasStyles';
import { StaticSceneContext } from './staticSceneContext';

/** Cheaper to mount and update than Animated.View, which also manages worklet styles and events. */
const TransitionView = createCSSAnimatedComponent(View);

const GLIDE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: GLIDE_DURATION_MS,
  transitionTimingFunction: 'ease-out',
};

export type SurfaceStyle = Pick<
  ViewStyle,
  | 'opacity'
  | 'backgroundColor'
  | 'borderColor'
  | 'borderWidth'
  | 'borderBottomWidth'
  | 'borderRadius'
  | 'boxShadow'
>;

interface GlidingViewProps extends Omit<ViewProps, 'style'> {
  frame: Frame;
  renderScale: number;
  style: SurfaceStyle;
}

/** A view at `frame` that glides when the frame moves. */
export function GlidingView({ frame, renderScale, style, ...viewProps }: GlidingViewProps): ReactElement {
  const frameStyle = { ...getFrameStyle(frame, renderScale), ...style };
  if (useReducedMotion() || use(StaticSceneContext))
    return <View {...viewProps} style={[canvasStyles.origin, frameStyle]} />;
  return <TransitionView {...viewProps} style={[canvasStyles.origin, frameStyle, GLIDE_TRANSITION]} />;
}
