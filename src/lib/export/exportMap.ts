import { copyDocument } from './copyDocument';
import type { ExportContext, ExportResult } from './exportTypes';

/** Exports the map as it is now: edits that arrive meanwhile are not included. */
export async function exportMap(liveContext: ExportContext): Promise<ExportResult> {
  const { format, unfoldsBranches } = liveContext.options;
  const keepsFolds = format === 'png' && !unfoldsBranches;
  const context = {
    ...liveContext,
    document: copyDocument(liveContext.document, keepsFolds ? {} : { collapsed: false }),
  };
  switch (format) {
    case 'png':
      return (await import('./exportPicture')).exportPicture(context);
    case 'pdf':
      return (await import('./exportPdf')).exportPdf(context);
    case 'zip':
      return (await import('./exportZip')).exportZip(context);
    default:
      return (await import('./exportOutline')).exportOutline(context, format);
  }
}
