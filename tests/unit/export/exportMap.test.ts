import { PDFDocument } from '@cantoo/pdf-lib';
import JSZip from 'jszip';

import { exportMap } from '@/src/lib/export/exportMap';
import { FileUnavailableError } from '@/src/lib/files/downloadFile';
import { createAttachmentPatches } from '@/src/lib/model/commands/attachments';
import { getRectFrame } from '@/src/lib/model/layout/geometry';
import { deleteRecordPatch } from '@/src/lib/model/patch';

import { createTestDocument } from '../../support/branchData';
import { createChildLines, createExportContext } from './exportContext';

function createFoldedDocument() {
  return createTestDocument(['Launch', '  Research', '    Survey'], {
    Research: { collapsed: true },
    Survey: { note: '<p>Ask early</p>', links: ['https://example.com/'] },
  });
}

describe('PNG', () => {
  test.each([
    [true, '3 topics'],
    [false, '2 topics'],
  ])('with unfoldsBranches=%s it shows %s', async (unfoldsBranches, expected) => {
    const result = await exportMap(
      createExportContext(createFoldedDocument(), { format: 'png', unfoldsBranches }),
    );
    expect(result.summary).toBe(expected);
  });

  test.each([1, 100, 2_000])('the capture of %d branches is at most 4,096 pixels a side', async (count) => {
    const context = createExportContext(createTestDocument(['Launch', ...createChildLines(count, 1)]), {
      format: 'png',
    });
    await exportMap(context);
    const [{ region, scale }] = context.captureDrawing.mock.lastCall;
    const { width, height } = getRectFrame(region);
    expect(Math.max(width, height) * scale).toBeLessThanOrEqual(4_096);
  });

  test.each([
    [100, undefined],
    [400, { kind: 'illegible' }],
  ])('the warning for %d branches is %j', async (count, expected) => {
    const document = createTestDocument(['Launch', ...createChildLines(count, 1)]);
    expect((await exportMap(createExportContext(document, { format: 'png' }))).warning).toEqual(expected);
  });
});

describe('PDF', () => {
  test('keeps a title in any script', async () => {
    const { bytes } = await exportMap({
      ...createExportContext(createFoldedDocument()),
      title: 'План 計画 🚀',
    });
    expect((await PDFDocument.load(bytes)).getTitle()).toBe('План 計画 🚀');
  });

  test('stops capturing pages once it is cancelled', async () => {
    const context = createExportContext(createFoldedDocument(), { pdfGrouping: 'slide' });
    context.reportProgress.mockImplementation((fraction) => {
      if (fraction > 0) throw new Error('cancelled');
    });
    await expect(exportMap(context)).rejects.toThrow('cancelled');
    expect(context.captureDrawing).toHaveBeenCalledTimes(1);
  });
});

describe('outlines', () => {
  test.each(['text', 'markdown', 'opml'])(
    '%s includes the note and link of a folded topic',
    async (format) => {
      const { bytes } = await exportMap(createExportContext(createFoldedDocument(), { format }));
      expect(Buffer.from(bytes).toString()).toContain('Ask early');
      expect(Buffer.from(bytes).toString()).toContain('https://example.com/');
    },
  );

  test('an edit that arrives during the export is not included', async () => {
    const document = createFoldedDocument();
    const result = exportMap(createExportContext(document, { format: 'text' }));
    document.applyPatches([deleteRecordPatch('topics', 'Survey')]);
    expect((await result).preview.text).toContain('Survey');
  });
});

describe('ZIP', () => {
  function createZipContext(fileNames, sizeBytes = 5) {
    const document = createFoldedDocument();
    fileNames.forEach((fileName, index) =>
      document.applyPatches(
        createAttachmentPatches('map', { id: `file${index}`, topicId: 'Survey', fileName, sizeBytes }),
      ),
    );
    return createExportContext(document, { format: 'zip' });
  }

  async function loadZip(context) {
    return JSZip.loadAsync((await exportMap(context)).bytes);
  }

  test('holds the outline, the picture and the attached files under their names', async () => {
    const zip = await loadZip(createZipContext(['회의 #1 100%.txt']));
    expect(Object.keys(zip.files)).toEqual(['Launch.md', 'Launch.png', 'Files/Survey/회의 #1 100%.txt']);
  });

  test('keeps two files of one name distinct', async () => {
    const zip = await loadZip(createZipContext(['a.txt', 'a.txt']));
    expect(await zip.file('Files/Survey/a.txt').async('string')).toBe('file0');
    expect(await zip.file('Files/Survey/a (2).txt').async('string')).toBe('file1');
  });

  test("keeps a name with path separators inside its topic's directory", async () => {
    const zip = await loadZip(createZipContext(['../../a.txt']));
    expect(Object.keys(zip.files)).toContain('Files/Survey/.._.._a.txt');
  });

  test('names a file that could not be downloaded', async () => {
    const context = createZipContext(['a.txt']);
    context.getFileBytes.mockRejectedValue(new FileUnavailableError('path', 'offline'));
    expect((await exportMap(context)).warning).toEqual({ kind: 'missingFiles', count: 1 });
    expect(await (await loadZip(context)).file('Missing files.txt').async('string')).toContain(
      'Files/Survey/a.txt',
    );
  });

  test('refuses more than 250 MB of files before downloading any', async () => {
    const context = createZipContext(Array(26).fill('a.bin'), 10_485_760);
    await expect(exportMap(context)).rejects.toThrow('A ZIP holds up to 250 MB');
    expect(context.getFileBytes).not.toHaveBeenCalled();
  });
});
