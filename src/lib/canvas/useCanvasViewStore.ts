import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_CANVAS_VIEW, type CanvasView, type CanvasViewStore } from './canvasView';

/** A store that follows `view`, for a screen that keeps the view in React state. */
export function useCanvasViewStore(view: Partial<CanvasView>): CanvasViewStore {
  const [store] = useState(() => createStore(() => ({ ...DEFAULT_CANVAS_VIEW, ...view })));
  useLayoutEffect(() => store.setState(view), [store, view]);
  return store;
}
