import { LIMITS } from '@/constants/limits';

import { formatCount } from '../text';

interface ChangeDescription {
  outcome: 'changed' | 'omitted';
  /** Singular and plural. */
  nouns: [string, string?];
  detail: string;
}

const CHANGE_DESCRIPTIONS = {
  addedRoot: { outcome: 'changed', nouns: ['top-level topic'], detail: 'Joined under a new central topic.' },
  sheet: {
    outcome: 'changed',
    nouns: ['further sheet'],
    detail: "Now a branch, named after the sheet's central topic.",
  },
  floatingTopic: { outcome: 'changed', nouns: ['floating topic'], detail: 'Now a branch of the map.' },
  summary: {
    outcome: 'changed',
    nouns: ['summary', 'summaries'],
    detail: 'Now a topic, without its bracket.',
  },
  callout: { outcome: 'changed', nouns: ['callout'], detail: 'Now a child of its topic.' },
  longTitle: {
    outcome: 'changed',
    nouns: ['long map title'],
    detail: `Cut to ${LIMITS.titleLength} characters. The central topic keeps the rest.`,
  },
  longText: {
    outcome: 'changed',
    nouns: ['long topic'],
    detail: `Text past ${LIMITS.topicTextLength} characters continues in the note.`,
  },
  longLabel: {
    outcome: 'changed',
    nouns: ['long connection label'],
    detail: `Cut to ${LIMITS.connectionLabelLength} characters. The first topic's note has it in full.`,
  },
  formattedText: {
    outcome: 'changed',
    nouns: ['styled topic'],
    detail: 'Fonts, outlines and lines now follow the theme.',
  },
  darkText: {
    outcome: 'changed',
    nouns: ['topic with dark text', 'topics with dark text'],
    detail: 'Given a white fill to stay legible.',
  },
  paragraph: {
    outcome: 'changed',
    nouns: ['passage between topics', 'passages between topics'],
    detail: 'Moved into the note of the nearest topic.',
  },
  details: { outcome: 'changed', nouns: ['detail text'], detail: 'Moved into the note.' },
  label: {
    outcome: 'changed',
    nouns: ['label or attribute', 'labels and attributes'],
    detail: 'Moved into the note.',
  },
  equation: { outcome: 'changed', nouns: ['equation'], detail: 'Moved into the note as LaTeX.' },
  extraLink: {
    outcome: 'changed',
    nouns: ['extra link'],
    detail: `Moved into the note, as a topic holds ${LIMITS.linksPerTopic}.`,
  },
  unsupportedLink: {
    outcome: 'changed',
    nouns: ["link that can't open here", "links that can't open here"],
    detail: 'Kept as text in the note.',
  },
  internalLink: {
    outcome: 'changed',
    nouns: ['link to a topic', 'links to topics'],
    detail: 'Now a connection.',
  },
  duplicateConnection: {
    outcome: 'changed',
    nouns: ['repeated connection'],
    detail: 'Merged with the one between the same topics.',
  },
  include: {
    outcome: 'changed',
    nouns: ['included outline'],
    detail: 'Kept as a link. Nothing was downloaded.',
  },
  entity: {
    outcome: 'changed',
    nouns: ['XML entity', 'XML entities'],
    detail: 'Kept as written, not expanded.',
  },
  image: { outcome: 'omitted', nouns: ['picture'], detail: 'You can attach pictures once the map is open.' },
  attachment: {
    outcome: 'omitted',
    nouns: ['attached file'],
    detail: 'You can attach files once the map is open.',
  },
  icon: { outcome: 'omitted', nouns: ['icon'], detail: "A topic shows one icon, from Offshoot's own set." },
  boundary: { outcome: 'omitted', nouns: ['boundary', 'boundaries'], detail: 'The topics inside are kept.' },
  comment: { outcome: 'omitted', nouns: ['comment'], detail: 'Comments stay in the original file.' },
  taskDetail: {
    outcome: 'omitted',
    nouns: ['task detail'],
    detail: 'Assignees, start dates, reminders and partial progress stay behind.',
  },
  brokenConnection: {
    outcome: 'omitted',
    nouns: ['loose connection'],
    detail: 'The topic at one end is no longer in the file.',
  },
  selfConnection: { outcome: 'omitted', nouns: ['looped arrow'], detail: "A topic can't connect to itself." },
  encryptedBranch: {
    outcome: 'omitted',
    nouns: ['locked branch', 'locked branches'],
    detail: 'Remove the password in the original to bring its topics.',
  },
  frontMatter: { outcome: 'omitted', nouns: ['front matter block'], detail: 'Settings for another app.' },
  trialFooter: {
    outcome: 'omitted',
    nouns: ['trial footer'],
    detail: 'Added by Xmind, and not part of your map.',
  },
} satisfies Record<string, ChangeDescription>;

export type ChangeKind = keyof typeof CHANGE_DESCRIPTIONS;
export type ChangeCounts = Partial<Record<ChangeKind, number>>;

/** Counts what an import changes or omits. */
export class ChangeLog {
  readonly counts: ChangeCounts = {};

  record(kind: ChangeKind, count = 1): void {
    if (count > 0) this.counts[kind] = (this.counts[kind] ?? 0) + count;
  }
}

interface ChangeSummary extends Omit<ChangeDescription, 'nouns'> {
  title: string;
}

export function summarizeChanges(counts: ChangeCounts): ChangeSummary[] {
  return Object.entries<ChangeDescription>(CHANGE_DESCRIPTIONS).flatMap(
    ([kind, { nouns, ...description }]) => {
      const count = counts[kind as ChangeKind];
      return count ? [{ title: formatCount(count, ...nouns), ...description }] : [];
    },
  );
}
