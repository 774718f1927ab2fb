/** A 1×1 JPEG. */
const JPEG_URI =
  'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AN//Z';

export function createExportContext(document, options = {}) {
  return {
    mapId: 'map',
    title: 'Launch',
    document,
    layoutOptions: { today: '2027-01-08', isKnownIcon: () => true },
    options: {
      format: 'pdf',
      unfoldsBranches: true,
      pdfGrouping: 'branch',
      pdfIncludesNotes: false,
      ...options,
    },
    captureDrawing: jest.fn(async () => JPEG_URI),
    getFileBytes: jest.fn(async ({ attachmentId }) => Uint8Array.from(Buffer.from(attachmentId))),
    reportProgress: jest.fn(),
  };
}

export function createChildLines(count, depth, prefix = 'Topic') {
  return Array.from({ length: count }, (_, index) => `${'  '.repeat(depth)}${prefix} ${index}`);
}
