import { MapLayout } from '@/src/lib/model/layout/mapLayout';

export const EVERYWHERE = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

export const LAYOUT_OPTIONS = {
  foldOverrides: new Map(),
  focusTopicId: null,
  draft: null,
  fontScale: 1,
  today: '2027-01-08',
  isKnownIcon: (name) => name === 'star',
};

/** A layout that follows `document`. */
export function createTestLayout(document, options = {}) {
  const layout = new MapLayout(document, { ...LAYOUT_OPTIONS, ...options });
  document.subscribe(({ topicIds, parentIds }) => layout.invalidateTopics([...topicIds, ...parentIds]));
  return layout;
}
