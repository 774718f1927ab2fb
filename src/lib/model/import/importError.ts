import { LIMITS } from '@/constants/limits';

import { refuseCommand, type CommandRefusal } from '../commandResult';
import { REFUSALS } from '../commands/refusals';
import { formatFileSize } from '../fileSize';

const SIZE_LIMIT = formatFileSize(LIMITS.importSizeBytes);

export const IMPORT_FAILURE_MESSAGES = {
  empty: 'This file is empty: it has no topics to import.',
  damaged: 'This file is damaged or incomplete. Save it again in the app that made it.',
  encrypted: 'This file is encrypted. Remove its password in the app that made it, then try again.',
  unknownFormat:
    "This isn't a kind of file Offshoot reads. Pick an .xmind, .mm, .mind, .opml, .md or .txt file.",
  unknownEncoding:
    "This file's text is damaged or in an encoding Offshoot can't read. Save it again as UTF-8.",
  fileTooLarge: `This file is larger than ${SIZE_LIMIT}. Remove its pictures or split it into smaller maps.`,
  contentTooLarge: `The map in this file unpacks to more than ${SIZE_LIMIT}. Split it into smaller maps.`,
  tooManyTopics: `${REFUSALS.tooManyTopics.message} Split this one into smaller maps.`,
  tooDeep: `${REFUSALS.tooDeep.message} Move the deepest topics up, then try again.`,
  noteTooLong: `${REFUSALS.noteTooLong.message} Shorten the longest note or topic, then try again.`,
};

type ImportFailure = keyof typeof IMPORT_FAILURE_MESSAGES;

/** Aborts an import because of its input. Any other error is a defect. */
export class ImportError extends Error {
  constructor(readonly failure: ImportFailure) {
    super(`Import failed: ${failure}`);
  }
}

/** Rethrows an `error` that is not an ImportError. */
export function convertToRefusal(error: unknown): CommandRefusal {
  if (error instanceof ImportError) return refuseCommand(IMPORT_FAILURE_MESSAGES[error.failure]);
  throw error;
}
