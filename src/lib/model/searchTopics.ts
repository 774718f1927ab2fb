import type { MapDocument } from './mapDocument';
import { getNotePlainText } from './notes/noteText';
import { ROOT_TOPIC_ID, type Task, type Topic } from './records';
import { normalizeForSearch } from './text';

export type MatchSource = 'text' | 'note' | 'links' | 'task' | 'files' | 'connection';

export interface TopicMatch {
  topicId: string;
  source: MatchSource;
}

type SearchText = Record<'text' | 'note' | 'links', string>;

// Records are immutable, so an entry stays valid for as long as its record exists.
const searchTextCache = new WeakMap<Topic, SearchText>();

function normalizePhrase(text: string): string {
  return text === '' ? text : normalizeForSearch(text).replace(/\s+/g, ' ');
}

function getSearchText(topic: Topic): SearchText {
  const searchText = searchTextCache.get(topic) ?? {
    text: normalizePhrase(topic.text),
    note: topic.note && normalizePhrase(getNotePlainText(topic.note)),
    links: normalizePhrase(topic.links.join(' ')),
  };
  searchTextCache.set(topic, searchText);
  return searchText;
}

/** Matches in depth-first order, folded topics included. `describeTask` gives the words that find a task. */
export function searchTopics(
  document: MapDocument,
  query: string,
  describeTask: (task: Task) => string,
): TopicMatch[] {
  const phrase = normalizePhrase(query.trim());
  if (phrase === '') return [];
  const containsPhrase = (text: string): boolean => normalizePhrase(text).includes(phrase);

  function findMatchSource(topic: Topic): MatchSource | undefined {
    const { text, note, links } = getSearchText(topic);
    if (text.includes(phrase)) return 'text';
    if (note.includes(phrase)) return 'note';
    if (links.includes(phrase)) return 'links';
    const task = document.getTask(topic.id);
    if (task && containsPhrase(describeTask(task))) return 'task';
    if (document.getAttachments(topic.id).some(({ fileName }) => containsPhrase(fileName))) return 'files';
    return document.getTopicConnections(topic.id).some(({ label }) => containsPhrase(label))
      ? 'connection'
      : undefined;
  }

  const matches: TopicMatch[] = [];
  document.walkBranch(ROOT_TOPIC_ID, (topic) => {
    const source = findMatchSource(topic);
    if (source) matches.push({ topicId: topic.id, source });
  });
  return matches;
}
