import { PDFDocument } from '@cantoo/pdf-lib';

import { formatCount } from '@/src/lib/model/text';

import { decodeDataUri } from './decodeDataUri';
import type { ExportContext, ExportResult, PreviewPage } from './exportTypes';
import { planPages } from './pdf/planPages';

const PREVIEW_PAGE_COUNT = 8;

/** Each page is an image drawn by the device, so every script and emoji looks as it does on the canvas. */
export async function exportPdf(context: ExportContext): Promise<ExportResult> {
  const pages = planPages(context);
  const pdf = await PDFDocument.create();
  pdf.setTitle(context.title);
  pdf.setCreator('Offshoot');
  const previewPages: PreviewPage[] = [];
  for (const [index, page] of pages.entries()) {
    context.reportProgress(index / pages.length);
    const uri = await context.captureDrawing({ kind: 'page', page });
    const { width, height } = page.size;
    if (index < PREVIEW_PAGE_COUNT) previewPages.push({ uri, aspectRatio: width / height });
    pdf.addPage([width, height]).drawImage(await pdf.embedJpg(decodeDataUri(uri)), { width, height });
  }
  context.reportProgress(1);
  return {
    bytes: await pdf.save(),
    preview: { kind: 'pages', pages: previewPages },
    summary: formatCount(pages.length, 'page'),
  };
}
