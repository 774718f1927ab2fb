import { PDFDocument } from '@cantoo/pdf-lib';

import { formatCount } from '@/src/lib/model/text';

import { decodeDataUri } from './decodeDataUri';
import type { ExportContext, ExportResult } from './exportTypes';
import { PAGE_SIZES } from './pdf/pdfTypes';
import { planPages } from './pdf/planPages';

const PREVIEW_PAGE_COUNT = 8;

/** Each page is an image drawn by the device, so every script and emoji looks as it does on the canvas. */
export async function exportPdf(context: ExportContext): Promise<ExportResult> {
  const pages = planPages(context);
  const { width, height } = PAGE_SIZES[context.options.pdfGrouping];
  const pdf = await PDFDocument.create();
  pdf.setTitle(context.title);
  pdf.setCreator('Offshoot');
  const previewUris: string[] = [];
  for (const [index, page] of pages.entries()) {
    context.reportProgress(index / pages.length);
    const uri = await context.captureDrawing({ kind: 'page', page });
    if (index < PREVIEW_PAGE_COUNT) previewUris.push(uri);
    pdf.addPage([width, height]).drawImage(await pdf.embedJpg(decodeDataUri(uri)), { width, height });
  }
  context.reportProgress(1);
  return {
    bytes: await pdf.save(),
    preview: { kind: 'pages', uris: previewUris, aspectRatio: width / height },
    summary: formatCount(pages.length, 'page'),
  };
}
