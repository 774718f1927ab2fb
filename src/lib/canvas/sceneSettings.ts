import type { MapTheme } from '@/constants/mapThemes';
import type { LayoutOptions } from '@/src/lib/model/layout/mapLayout';

import type { Viewport } from './camera';
import type { CanvasView } from './canvasView';

export interface SceneSettings extends CanvasView, LayoutOptions {
  viewport: Viewport;
  theme: MapTheme;
  spotlightTopicId: string | null;
}

const LAYOUT_SETTING_NAMES = ['foldOverrides', 'focusTopicId', 'draft', 'fontScale', 'today'] as const;

export function requiresLayout(previous: SceneSettings, next: SceneSettings): boolean {
  return LAYOUT_SETTING_NAMES.some((name) => previous[name] !== next[name]);
}

/** Whether the scene changes although the layout does not. */
export function requiresRedraw(previous: SceneSettings, next: SceneSettings): boolean {
  return (
    previous.viewport.width !== next.viewport.width ||
    previous.viewport.height !== next.viewport.height ||
    previous.theme !== next.theme ||
    previous.spotlightTopicId !== next.spotlightTopicId
  );
}
