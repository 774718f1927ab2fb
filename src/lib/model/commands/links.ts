import { LIMITS } from '@/constants/limits';

import { acceptCommand, refuseCommand, type CommandRefusal, type CommandResult } from '../commandResult';
import { isSafeLink, LINK_INVALID_MESSAGE } from '../links';
import type { MapDocument } from '../mapDocument';
import { changeListPatch, type Patch } from '../patch';
import { formatCount } from '../text';
import { REFUSALS } from './refusals';

export const TOO_MANY_LINKS: CommandRefusal = refuseCommand(
  `A topic holds up to ${formatCount(LIMITS.linksPerTopic, 'link')}. Remove one to add another.`,
);

function removeLinkPatch(topicId: string, link: string): Patch {
  return changeListPatch(topicId, { field: 'links', action: 'remove', value: link });
}

/** Puts `link` at the index of `replacedLink`, or appends it when the topic has no such link. */
export function saveLink(
  document: MapDocument,
  topicId: string,
  link: string,
  replacedLink?: string,
): CommandResult {
  const links = document.getTopic(topicId)?.links;
  if (!links) return REFUSALS.topicMissing;
  if (!isSafeLink(link)) return refuseCommand(LINK_INVALID_MESSAGE);
  if (link === replacedLink) return acceptCommand([]);
  if (links.includes(link)) return refuseCommand('This topic already has that link.');

  const addition = { field: 'links', action: 'add', value: link } as const;
  if (replacedLink !== undefined && links.includes(replacedLink)) {
    return acceptCommand([
      removeLinkPatch(topicId, replacedLink),
      changeListPatch(topicId, { ...addition, index: links.indexOf(replacedLink) }),
    ]);
  }
  if (links.length >= LIMITS.linksPerTopic) return TOO_MANY_LINKS;
  return acceptCommand([changeListPatch(topicId, addition)]);
}

export function removeLink(document: MapDocument, topicId: string, link: string): CommandResult {
  const links = document.getTopic(topicId)?.links;
  if (!links) return REFUSALS.topicMissing;
  return acceptCommand(links.includes(link) ? [removeLinkPatch(topicId, link)] : []);
}
