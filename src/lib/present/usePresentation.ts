import { useCallback, useEffect, useState } from 'react';

import { useHardwareKeys } from '@/src/lib/device/hardwareKeys';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { startPresentation, stepPresentation, type PresentationState } from '@/src/lib/model/slides';

/** Presentation remotes send Page Up and Page Down. */
const SLIDE_OFFSETS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  ' ': 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
  Home: -Infinity,
  End: Infinity,
};

/** A running presentation, which follows the keyboard and changes of `document`. */
export function usePresentation(document: MapDocument): [PresentationState, (offset: number) => void] {
  const [state, setState] = useState(() => startPresentation(document));
  const stepSlides = useCallback(
    (offset: number) => setState((current) => stepPresentation(document, current, offset)),
    [document],
  );
  useEffect(() => document.subscribe(() => stepSlides(0)), [document, stepSlides]);
  useHardwareKeys(({ key }) => {
    const offset = SLIDE_OFFSETS_BY_KEY[key];
    if (offset !== undefined) stepSlides(offset);
    return offset !== undefined;
  });
  return [state, stepSlides];
}
