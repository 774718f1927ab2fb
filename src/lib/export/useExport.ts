import { useEffect, useState } from 'react';

import { isKnownIcon } from '@/src/lib/canvas/topicIcons';
import type { OutputFile } from '@/src/lib/device/fileTypes';
import { useEditor, useSessionStatus } from '@/src/lib/editor/editorContext';
import { reportError } from '@/src/lib/errorReporting';
import { useAccountFiles } from '@/src/lib/files/filesContext';
import { toCalendarDate } from '@/src/lib/model/dueDates';
import { sanitizePathSegment } from '@/src/lib/model/fileNames';
import { DEFAULT_MAP_TITLE } from '@/src/lib/model/mapInfo';

import { EXPORT_FORMATS } from './exportFormats';
import { exportMap } from './exportMap';
import { ExportLimitError, type CaptureDrawing, type ExportOptions, type ExportResult } from './exportTypes';

export type ExportState =
  | { phase: 'loadingMap' }
  | { phase: 'running'; fraction: number }
  | { phase: 'ready'; file: OutputFile; result: ExportResult }
  | { phase: 'refused'; message: string }
  | { phase: 'failed' };

/** Builds the open map's export. A new `options` object cancels the running export and starts another. */
export function useExport(options: ExportOptions, captureDrawing: CaptureDrawing): ExportState {
  const { mapId, document } = useEditor();
  const files = useAccountFiles();
  const title = useSessionStatus(({ map }) => map?.title ?? DEFAULT_MAP_TITLE);
  const isMapComplete = useSessionStatus(({ isComplete }) => isComplete);
  const [latest, setLatest] = useState<{ options: ExportOptions; state: ExportState }>();

  useEffect(() => {
    if (!isMapComplete) return undefined;
    let isCancelled = false;
    const reportProgress = (fraction: number): void => {
      if (isCancelled) throw new Error('The export was cancelled');
      setLatest({ options, state: { phase: 'running', fraction } });
    };
    const handleResult = (result: ExportResult): void => {
      if (isCancelled) return;
      const { extension, mime } = EXPORT_FORMATS[options.format];
      const file = { name: `${sanitizePathSegment(title)}.${extension}`, mime, bytes: result.bytes };
      setLatest({ options, state: { phase: 'ready', file, result } });
    };
    const handleError = (error: unknown): void => {
      if (isCancelled) return;
      const isRefusal = error instanceof ExportLimitError;
      if (!isRefusal) reportError(error);
      setLatest({
        options,
        state: isRefusal ? { phase: 'refused', message: error.message } : { phase: 'failed' },
      });
    };
    exportMap({
      mapId,
      title,
      document,
      layoutOptions: { today: toCalendarDate(new Date()), isKnownIcon },
      options,
      captureDrawing,
      getFileBytes: (file) => files.getBytes(file),
      reportProgress,
    }).then(handleResult, handleError);
    return () => {
      isCancelled = true;
    };
  }, [mapId, title, document, files, isMapComplete, options, captureDrawing]);

  if (!isMapComplete) return { phase: 'loadingMap' };
  return latest?.options === options ? latest.state : { phase: 'running', fraction: 0 };
}
