import { acceptCommand, refuseCommand, type CommandResult } from '../commandResult';
import type { MapDocument } from '../mapDocument';
import { updateRecordPatch } from '../patch';
import { getPickedSlides } from '../slides';
import { REFUSALS } from './refusals';

/** Appends the topic to the picked slides, or removes it from them. */
export function toggleSlide(document: MapDocument, topicId: string): CommandResult {
  const topic = document.getTopic(topicId);
  if (!topic) return REFUSALS.topicMissing;
  const slideOrder =
    topic.slideOrder === null ? (getPickedSlides(document).at(-1)?.slideOrder ?? 0) + 1 : null;
  return acceptCommand([updateRecordPatch('topics', topicId, { slideOrder })]);
}

/** slideOrder is an integer, so the slides are renumbered from 1. Only the values that change are written. */
export function moveSlide(document: MapDocument, topicId: string, toIndex: number): CommandResult {
  const slides = getPickedSlides(document);
  const fromIndex = slides.findIndex(({ id }) => id === topicId);
  if (fromIndex === -1) return refuseCommand('That topic is no longer a slide.');
  slides.splice(toIndex, 0, ...slides.splice(fromIndex, 1));
  return acceptCommand(
    slides.flatMap(({ id, slideOrder }, index) =>
      slideOrder === index + 1 ? [] : [updateRecordPatch('topics', id, { slideOrder: index + 1 })],
    ),
  );
}

export function clearSlides(document: MapDocument): CommandResult {
  return acceptCommand(
    getPickedSlides(document).map(({ id }) => updateRecordPatch('topics', id, { slideOrder: null })),
  );
}
