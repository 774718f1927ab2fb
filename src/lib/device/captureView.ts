import type { RefObject } from 'react';
import type { View } from 'react-native';

const JPEG_QUALITY = 0.85;

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Resolves with a data URI of the view at the screen's pixel density. */
export async function captureView(viewRef: RefObject<View | null>, format: 'png' | 'jpg'): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  // A view that React has just committed is mounted in the next frame, and drawn by the one after.
  await waitForFrame();
  await waitForFrame();
  if (!viewRef.current) throw new Error('The view was unmounted before its capture');
  // On iOS the default method reports success but leaves a large or off-screen view blank.
  return captureRef(viewRef, { format, quality: JPEG_QUALITY, result: 'data-uri', useRenderInContext: true });
}
