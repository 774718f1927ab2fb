import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getMapTheme } from '@/constants/mapThemes';
import { useToday } from '@/src/lib/tasks/useToday';

import type { Viewport } from './camera';
import type { CameraState, MapCanvasProps } from './canvasTypes';
import { readCanvasView } from './canvasView';
import { SceneStore } from './sceneStore';
import { isKnownIcon } from './topicIcons';

const MAX_FONT_SCALE = 2;

/** Creates the store for `props.document`, which must not change, and passes later props and views on to it. */
export function useSceneStore(props: MapCanvasProps, viewport: Viewport): SceneStore {
  const { document, viewStore, themeId, spotlightTopicId = null, initialCamera } = props;
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const today = useToday();
  const settings = useMemo(
    () => ({ viewport, theme: getMapTheme(themeId), spotlightTopicId, fontScale, today, isKnownIcon }),
    [viewport, themeId, spotlightTopicId, fontScale, today],
  );
  const [store] = useState(
    () => new SceneStore(document, { ...settings, ...readCanvasView(viewStore) }, initialCamera),
  );
  const reportCamera = useEffectEvent((camera: CameraState) => props.onCameraSettle?.(camera));

  useLayoutEffect(() => store.connect((camera) => reportCamera(camera)), [store]);
  useLayoutEffect(() => store.updateSettings(settings), [store, settings]);
  useLayoutEffect(() => {
    const updateView = (): void => store.updateSettings(readCanvasView(viewStore));
    updateView();
    return viewStore.subscribe(updateView);
  }, [store, viewStore]);
  return store;
}
