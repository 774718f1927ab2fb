export const EXPORT_FORMATS = {
  png: {
    label: 'PNG',
    icon: 'image-outline',
    extension: 'png',
    mime: 'image/png',
    description: 'A picture of the whole map.',
  },
  pdf: {
    label: 'PDF',
    icon: 'document-outline',
    extension: 'pdf',
    mime: 'application/pdf',
    description: 'An overview, then pages that are easy to read.',
  },
  text: {
    label: 'Text',
    icon: 'list-outline',
    extension: 'txt',
    mime: 'text/plain',
    description: 'An indented outline with notes, links and tasks.',
  },
  markdown: {
    label: 'Markdown',
    icon: 'logo-markdown',
    extension: 'md',
    mime: 'text/markdown',
    description: 'A formatted outline with notes, links and tasks.',
  },
  opml: {
    label: 'OPML',
    icon: 'code-slash-outline',
    extension: 'opml',
    mime: 'text/x-opml',
    description: 'Opens in other mind mappers and outliners.',
  },
  zip: {
    label: 'ZIP',
    icon: 'archive-outline',
    extension: 'zip',
    mime: 'application/zip',
    description: 'The outline, the picture and every attached file.',
  },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;
