import { LIMITS } from '@/constants/limits';

import { refuseCommand } from '../commandResult';
import { formatCount } from '../text';

export const REFUSALS = {
  topicMissing: refuseCommand('That topic has been deleted.'),
  mapPartial: refuseCommand("This map hasn't finished loading. Try again once it has."),
  textTooLong: refuseCommand(`A topic holds up to ${formatCount(LIMITS.topicTextLength, 'character')}.`),
  noteTooLong: refuseCommand(`A note holds up to ${formatCount(LIMITS.noteLength, 'character')}.`),
  tooManyTopics: refuseCommand(`A map holds up to ${formatCount(LIMITS.topicsPerMap, 'topic')}.`),
  tooDeep: refuseCommand(`A map goes up to ${formatCount(LIMITS.topicDepth, 'level')} deep.`),
  rootImmovable: refuseCommand('The central topic stays in the centre.'),
  rootUndeletable: refuseCommand("The central topic can't be deleted."),
  moveIntoOwnBranch: refuseCommand("A topic can't move into its own branch."),
};
