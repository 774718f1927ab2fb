import { useCallback, useState } from 'react';

import { createId } from '@/src/lib/model/ids';

import type { CaptureDrawing, Drawing } from './exportTypes';

export interface CaptureRequest {
  id: string;
  drawing: Drawing;
  resolve: (dataUri: string) => void;
  reject: (error: unknown) => void;
}

/** Connects an export to the view that draws for it: `request` is set while `captureDrawing` waits. */
export function useCaptureRequest(): { request: CaptureRequest | null; captureDrawing: CaptureDrawing } {
  const [request, setRequest] = useState<CaptureRequest | null>(null);
  const captureDrawing = useCallback((drawing: Drawing) => {
    const id = createId();
    const capture = new Promise<string>((resolve, reject) => setRequest({ id, drawing, resolve, reject }));
    return capture.finally(() => setRequest((current) => (current?.id === id ? null : current)));
  }, []);
  return { request, captureDrawing };
}
