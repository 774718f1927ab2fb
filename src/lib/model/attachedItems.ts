import type { MapDocument } from './mapDocument';
import { getNotePlainText } from './notes/noteText';
import { ROOT_TOPIC_ID, type Attachment, type Task, type Topic } from './records';
import { normalizeForSearch } from './text';

/** `kind` is also the name of the Topic Details tab that shows the item. */
export type AttachedItem = { key: string; topic: Topic } & (
  | { kind: 'note' }
  | { kind: 'links'; link: string }
  | { kind: 'task'; task: Task }
  | { kind: 'files'; attachment: Attachment }
);

/** Every note, link, task and file of the map, in depth-first topic order. */
export function listAttachedItems(document: MapDocument): AttachedItem[] {
  const items: AttachedItem[] = [];
  document.walkBranch(ROOT_TOPIC_ID, (topic) => {
    const task = document.getTask(topic.id);
    if (topic.note !== '') items.push({ kind: 'note', key: `note/${topic.id}`, topic });
    for (const link of topic.links)
      items.push({ kind: 'links', key: `link/${topic.id}/${link}`, topic, link });
    if (task) items.push({ kind: 'task', key: `task/${topic.id}`, topic, task });
    for (const attachment of document.getAttachments(topic.id)) {
      items.push({ kind: 'files', key: `file/${attachment.id}`, topic, attachment });
    }
  });
  return items;
}

function getItemText(item: AttachedItem): string {
  switch (item.kind) {
    case 'note':
      return getNotePlainText(item.topic.note);
    case 'links':
      return item.link;
    case 'task':
      return '';
    case 'files':
      return item.attachment.fileName;
  }
}

/** Keeps the items whose own text or topic contains `query`, ignoring letter case and diacritics. */
export function searchAttachedItems(items: AttachedItem[], query: string): AttachedItem[] {
  const normalizedQuery = normalizeForSearch(query.trim());
  if (normalizedQuery === '') return items;
  return items.filter((item) =>
    normalizeForSearch(`${item.topic.text}\n${getItemText(item)}`).includes(normalizedQuery),
  );
}
