export const EXPORT_FORMATS = {
  png: { label: 'PNG', extension: 'png', mime: 'image/png', description: 'A picture of the whole map.' },
  pdf: {
    label: 'PDF',
    extension: 'pdf',
    mime: 'application/pdf',
    description: 'An overview, then pages that are easy to read.',
  },
  text: {
    label: 'Text',
    extension: 'txt',
    mime: 'text/plain',
    description: 'An indented outline with notes, links and tasks.',
  },
  markdown: {
    label: 'Markdown',
    extension: 'md',
    mime: 'text/markdown',
    description: 'A formatted outline with notes, links and tasks.',
  },
  opml: {
    label: 'OPML',
    extension: 'opml',
    mime: 'text/x-opml',
    description: 'Opens in other mind mappers and outliners.',
  },
  zip: {
    label: 'ZIP',
    extension: 'zip',
    mime: 'application/zip',
    description: 'The outline, the picture and every attached file.',
  },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;
