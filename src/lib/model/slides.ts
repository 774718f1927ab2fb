import {
  isTopicFolded,
  NO_FOLD_OVERRIDES,
  toggleFoldOverride,
  unfoldAncestors,
  type FoldOverrides,
} from './folding';
import type { MapDocument } from './mapDocument';
import { getOutlineRows } from './outlineRows';
import { ROOT_TOPIC_ID, type Topic } from './records';

/** The topics that have a slideOrder, in that order. Equal values keep depth-first order. */
export function getPickedSlides(document: MapDocument): Topic[] {
  return getOutlineRows(document)
    .map(({ topic }) => topic)
    .filter(({ slideOrder }) => slideOrder !== null)
    .sort((first, second) => Number(first.slideOrder) - Number(second.slideOrder));
}

/** The picked topics or, when there are none, every topic in depth-first order. */
export function getSlideIds(document: MapDocument): string[] {
  const pickedSlides = getPickedSlides(document);
  return pickedSlides.length > 0
    ? pickedSlides.map(({ id }) => id)
    : getOutlineRows(document).map(({ topic }) => topic.id);
}

export interface PresentationState {
  /** Fixed at the start, so that a teammate's edit cannot reorder a running presentation. */
  initialSlideIds: readonly string[];
  topicId: string;
  /** Both count only the slides whose topic still exists. */
  slideIndex: number;
  slideCount: number;
  foldOverrides: FoldOverrides;
}

function revealSlide(document: MapDocument, topicId: string, overrides: FoldOverrides): FoldOverrides {
  const topic = document.getTopic(topicId);
  const revealed = unfoldAncestors(document, topicId, overrides);
  return topic && isTopicFolded(topic, revealed) ? toggleFoldOverride(topic, revealed) : revealed;
}

/**
 * Moves by `offset` slides, stopping at either end. An offset of 0 follows a change of the document:
 * if the current topic was deleted, the next slide takes over, or the root when none is left.
 */
export function stepPresentation(
  document: MapDocument,
  state: PresentationState,
  offset: number,
): PresentationState {
  const { initialSlideIds } = state;
  const isLive = (topicId: string): boolean => document.getTopic(topicId) !== undefined;
  const slideIds = initialSlideIds.filter(isLive);
  const currentIndex = initialSlideIds.slice(0, initialSlideIds.indexOf(state.topicId)).filter(isLive).length;
  const slideCount = Math.max(1, slideIds.length);
  const slideIndex = Math.max(0, Math.min(slideCount - 1, currentIndex + offset));
  const topicId = slideIds[slideIndex] ?? ROOT_TOPIC_ID;
  return {
    initialSlideIds,
    topicId,
    slideIndex,
    slideCount,
    foldOverrides: revealSlide(document, topicId, state.foldOverrides),
  };
}

export function startPresentation(document: MapDocument): PresentationState {
  const initialSlideIds = getSlideIds(document);
  const topicId = initialSlideIds[0] ?? ROOT_TOPIC_ID;
  return {
    initialSlideIds,
    topicId,
    slideIndex: 0,
    slideCount: initialSlideIds.length,
    foldOverrides: revealSlide(document, topicId, NO_FOLD_OVERRIDES),
  };
}
