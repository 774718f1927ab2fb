import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

import type { WheelInput } from './wheelTypes';

const POINTS_PER_LINE = 16;
const ZOOM_PER_POINT = 0.01;
/** A mouse wheel's notch is about 100 points, and a trackpad's pinch step only a few. */
const MAX_ZOOM_DELTA = 24;

/** The wheel pans. With Ctrl or Command, which is also how browsers report a trackpad pinch, it zooms. */
function readWheelInput(event: WheelEvent, element: HTMLElement): WheelInput {
  const { left, top } = element.getBoundingClientRect();
  const pointer = { x: event.clientX - left, y: event.clientY - top };
  const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : POINTS_PER_LINE;
  const delta = { x: event.deltaX * unit, y: event.deltaY * unit };
  if (!event.ctrlKey && !event.metaKey) return { pointer, panDelta: delta, zoomFactor: 1 };
  const zoomDelta = Math.max(-MAX_ZOOM_DELTA, Math.min(MAX_ZOOM_DELTA, delta.y));
  return { pointer, panDelta: { x: 0, y: 0 }, zoomFactor: Math.exp(-zoomDelta * ZOOM_PER_POINT) };
}

/** Stops the mouse events that browsers emulate after a tap, which would land on whatever the tap opened. */
function preventEmulatedClick(event: TouchEvent): void {
  if (event.cancelable) event.preventDefault();
}

export function useBrowserInput(viewRef: RefObject<View | null>, onWheel: (input: WheelInput) => void): void {
  const reportWheel = useEffectEvent(onWheel);
  useEffect(() => {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      reportWheel(readWheelInput(event, element));
    };
    // React's own wheel listener is passive, so it cannot stop the browser from zooming the page.
    element.addEventListener('wheel', handleWheel, { passive: false });
    element.addEventListener('touchend', preventEmulatedClick);
    return () => {
      element.removeEventListener('wheel', handleWheel);
      element.removeEventListener('touchend', preventEmulatedClick);
    };
  }, [viewRef]);
}
