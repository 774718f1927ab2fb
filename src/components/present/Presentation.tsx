import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/tokens';
import type { MapCanvasHandle } from '@/src/lib/canvas/canvasTypes';
import { useCanvasViewStore } from '@/src/lib/canvas/useCanvasViewStore';
import { useBackHandler } from '@/src/lib/device/backHandler';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { getTopicLabel } from '@/src/lib/model/text';
import { usePresentation } from '@/src/lib/present/usePresentation';

import { MapCanvas } from '../canvas/MapCanvas';
import { CONTROLS_HEIGHT, PresentationControls } from './PresentationControls';

const MIN_SWIPE_DISTANCE = 32;
/** A tap on this part of the width, from the left, goes back. */
const PREVIOUS_TAP_FRACTION = 1 / 3;

function createSlideGesture(viewportWidth: number, stepSlides: (offset: number) => void): ComposedGesture {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) stepSlides(translationX < 0 ? 1 : -1);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => stepSlides(x < viewportWidth * PREVIOUS_TAP_FRACTION ? -1 : 1));
  return Gesture.Race(swipe, tap);
}

interface PresentationProps {
  document: MapDocument;
  themeId: string;
  onExit: () => void;
}

/** Fills its parent. It has its own canvas, so the view underneath is unchanged on exit. */
export function Presentation({ document, themeId, onExit }: PresentationProps): ReactElement {
  const [state, stepSlides] = usePresentation(document);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const viewStore = useCanvasViewStore({ foldOverrides: state.foldOverrides });
  const canvasRef = useRef<MapCanvasHandle>(null);
  // Releasing a wake lock that the system never granted would otherwise reject.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackHandler(onExit);

  // Also runs after a rotation or a teammate's edit, either of which can move the topic.
  useEffect(() => canvasRef.current?.centerTopic(state.topicId, { fitChildren: true }), [state, viewport]);

  const safeArea = useSafeAreaInsets();
  // Equal insets keep the topic at the centre of the screen.
  const inset = Math.max(safeArea.top, safeArea.bottom) + CONTROLS_HEIGHT;
  const insets = useMemo(() => ({ top: inset, bottom: inset }), [inset]);
  const gesture = useMemo(() => createSlideGesture(viewport.width, stepSlides), [viewport.width, stepSlides]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Presentation"
      // VoiceOver's escape gesture reaches only native ancestors.
      collapsable={false}
      onAccessibilityEscape={onExit}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.page]}
    >
      <StatusBar hidden />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View style={styles.canvas}>
            <MapCanvas
              ref={canvasRef}
              document={document}
              themeId={themeId}
              insets={insets}
              viewStore={viewStore}
              spotlightTopicId={state.topicId}
              isInteractive={false}
            />
          </View>
        </View>
      </GestureDetector>
      <PresentationControls
        slideIndex={state.slideIndex}
        slideCount={state.slideCount}
        slideText={getTopicLabel(document.getTopic(state.topicId)?.text ?? '')}
        onStep={stepSlides}
        onExit={onExit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  canvas: { flex: 1, pointerEvents: 'none' },
});
