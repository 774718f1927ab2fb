import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getMapTheme } from '@/constants/mapThemes';
import { NO_FOLD_OVERRIDES } from '@/src/lib/model/folding';
import { useToday } from '@/src/lib/tasks/useToday';

import type { Viewport } from './camera';
import type { CameraState, MapCanvasProps } from './canvasTypes';
import { SceneStore } from './sceneStore';
import { isKnownIcon } from './topicIcons';

const MAX_FONT_SCALE = 2;

/** Creates the store for `props.document`, which must not change, and passes later props on to it. */
export function useSceneStore(props: MapCanvasProps, viewport: Viewport): SceneStore {
  const { foldOverrides = NO_FOLD_OVERRIDES, focusTopicId = null, draft = null } = props;
  const { themeId, selectedTopicId = null, spotlightTopicId = null } = props;
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const today = useToday();
  const layoutOptions = useMemo(
    () => ({ foldOverrides, focusTopicId, draft, fontScale, today, isKnownIcon }),
    [foldOverrides, focusTopicId, draft, fontScale, today],
  );
  const settings = useMemo(
    () => ({ layoutOptions, viewport, theme: getMapTheme(themeId), selectedTopicId, spotlightTopicId }),
    [layoutOptions, viewport, themeId, selectedTopicId, spotlightTopicId],
  );
  const [store] = useState(() => new SceneStore(props.document, settings, props.initialCamera));
  const reportCamera = useEffectEvent((camera: CameraState) => props.onCameraSettle?.(camera));

  useLayoutEffect(() => store.connect((camera) => reportCamera(camera)), [store]);
  useLayoutEffect(() => store.setSettings(settings), [store, settings]);
  return store;
}
