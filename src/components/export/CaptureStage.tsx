import { useEffect, useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { getMapTheme } from '@/constants/mapThemes';
import { captureView } from '@/src/lib/device/captureView';
import type { CaptureRequest } from '@/src/lib/export/useCaptureRequest';

import { StaticMapScene } from '../canvas/StaticMapScene';
import { PdfPageView } from './PdfPageView';

/** 216 pixels per inch. */
const PIXELS_PER_PDF_POINT = 3;

/** Draws a request where the user cannot see it, and captures it. Give it the request's id as its key. */
export function CaptureStage({
  request,
  themeId,
}: {
  request: CaptureRequest;
  themeId: string;
}): ReactElement {
  const viewRef = useRef<View>(null);
  const { drawing, resolve, reject } = request;
  // pdf-lib embeds a JPEG as it is, but would decode and compress a PNG again in JavaScript.
  const format = drawing.kind === 'picture' ? 'png' : 'jpg';
  useEffect(() => {
    captureView(viewRef, format).then(resolve, reject);
  }, [format, resolve, reject]);

  const pointsPerPixel = 1 / PixelRatio.get();
  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        collapsable={false}
        style={[styles.drawing, { backgroundColor: getMapTheme(themeId).background }]}
      >
        {drawing.kind === 'picture' ? (
          <StaticMapScene
            layout={drawing.layout}
            region={drawing.region}
            scale={drawing.scale * pointsPerPixel}
            themeId={themeId}
          />
        ) : (
          <PdfPageView page={drawing.page} themeId={themeId} unit={PIXELS_PER_PDF_POINT * pointsPerPixel} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    top: 0,
    left: -1,
    width: 1,
    height: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  drawing: { position: 'absolute', top: 0, left: 1 },
});
