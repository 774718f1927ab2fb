import { LIMITS } from '@/constants/limits';

import type { BranchConnection, BranchData, BranchTopic } from '../branchData';
import { normalizeLink } from '../links';
import { convertTextToNoteHtml, getNotePlainText } from '../notes/noteText';
import { sanitizeNoteHtml } from '../notes/sanitizeNote';
import { getConnectionId } from '../records';
import { truncateText } from '../text';
import { ChangeLog } from './importChanges';
import { ImportError } from './importError';
import type { SourceTopic } from './sourceTopic';
import { convertStyle } from './topicStyle';

/** Any other link is a relative path such as "notes.mm", which normalizeLink would take for a host name. */
const ABSOLUTE_LINK = /^(?:[a-z][a-z\d+.-]+:|www\.)/i;

function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

function appendNoteHtml(topic: BranchTopic, html: string): void {
  topic.note = (topic.note ?? '') + html;
  if (topic.note.length > LIMITS.noteLength) throw new ImportError('noteTooLong');
}

function appendNoteText(topic: BranchTopic, text: string): void {
  if (text.length > LIMITS.noteLength) throw new ImportError('noteTooLong');
  appendNoteHtml(topic, convertTextToNoteHtml(text));
}

/** Turns what a format's reader finds into BranchData within the limits, and logs what that changes. */
export class MapBuilder {
  readonly changes = new ChangeLog();
  /** The document's own title, in formats that have one apart from the central topic. */
  title = '';

  private readonly entries: { topic: BranchTopic; source: SourceTopic }[] = [];
  private readonly indexBySourceId = new Map<string | undefined, number>();
  private readonly sourceConnections: { fromId?: string; toId?: string; label: string }[] = [];
  private readonly connectionsByPair = new Map<
    string,
    Omit<BranchConnection, 'label'> & { labels: Set<string> }
  >();

  get isEmpty(): boolean {
    return this.entries.length === 0;
  }

  /** Topics must arrive in depth-first order. Throws an ImportError at the first one past a limit. */
  addTopic(source: SourceTopic): void {
    if (source.depth > LIMITS.topicDepth) throw new ImportError('tooDeep');
    if (this.entries.length >= LIMITS.topicsPerMap) throw new ImportError('tooManyTopics');

    const { depth, side, task } = source;
    const fullText = normalizeText(source.text);
    const text = truncateText(fullText, LIMITS.topicTextLength);
    const topic: BranchTopic = { text, depth, side, task, ...convertStyle(source, this.changes) };
    if (text !== fullText) {
      appendNoteText(topic, fullText.slice(text.length));
      this.changes.record('longText');
    }
    source.noteParts?.forEach((html) => this.addNotePart(topic, html));
    source.labels?.forEach((label) => appendNoteText(topic, label));
    this.changes.record('label', source.labels?.length ?? 0);
    this.changes.record('image', source.imageCount ?? 0);

    if (source.id) this.indexBySourceId.set(source.id, this.entries.length);
    // Only a topic with children stays folded, or the first child that someone adds later would be hidden.
    const previous = this.entries.at(-1);
    if (previous?.source.collapsed && previous.topic.depth < depth) previous.topic.collapsed = true;
    this.entries.push({ topic, source });
  }

  /** The ids may belong to topics that are added later. */
  addConnection(fromId: string | undefined, toId: string | undefined, label: string): void {
    this.sourceConnections.push({ fromId, toId, label: normalizeText(label) });
  }

  /** Resolves links and connections. Call it once, after the last topic. */
  build(): BranchData {
    for (const { fromId, toId, label } of this.sourceConnections) {
      this.connectTopics(this.indexBySourceId.get(fromId), this.indexBySourceId.get(toId), label);
    }
    this.entries.forEach(({ topic, source }, index) =>
      source.links?.forEach((link) => this.addLink(topic, index, link.trim())),
    );
    const connections = [...this.connectionsByPair.values()].map(({ fromIndex, toIndex, labels }) => ({
      fromIndex,
      toIndex,
      label: this.limitLabel([...labels].filter(Boolean).join(' / '), fromIndex),
    }));
    return { topics: this.entries.map(({ topic }) => topic), connections };
  }

  private addNotePart(topic: BranchTopic, html: string): void {
    if (html === '') return;
    this.changes.record('image', html.match(/<img\s/gi)?.length ?? 0);
    const sanitizedHtml = sanitizeNoteHtml(html);
    if (getNotePlainText(sanitizedHtml).trim() !== '') appendNoteHtml(topic, sanitizedHtml);
  }

  private addLink(topic: BranchTopic, topicIndex: number, sourceLink: string): void {
    if (sourceLink === '') return;
    const targetIndex = sourceLink.startsWith('#')
      ? this.indexBySourceId.get(sourceLink.slice(1))
      : undefined;
    if (targetIndex !== undefined) {
      this.connectTopics(topicIndex, targetIndex, '');
      this.changes.record('internalLink');
      return;
    }
    const link = ABSOLUTE_LINK.test(sourceLink) ? normalizeLink(sourceLink) : null;
    const links = topic.links ?? [];
    if (link !== null && links.includes(link)) return;
    if (link !== null && links.length < LIMITS.linksPerTopic) {
      topic.links = [...links, link];
    } else {
      appendNoteText(topic, sourceLink);
      this.changes.record(link === null ? 'unsupportedLink' : 'extraLink');
    }
  }

  private connectTopics(fromIndex: number | undefined, toIndex: number | undefined, label: string): void {
    if (fromIndex === undefined || toIndex === undefined) return this.changes.record('brokenConnection');
    if (fromIndex === toIndex) return this.changes.record('selfConnection');
    const pairId = getConnectionId(String(fromIndex), String(toIndex));
    const existing = this.connectionsByPair.get(pairId);
    if (existing) {
      existing.labels.add(label);
      this.changes.record('duplicateConnection');
    } else {
      this.connectionsByPair.set(pairId, { fromIndex, toIndex, labels: new Set([label]) });
    }
  }

  private limitLabel(label: string, fromIndex: number): string {
    const fromTopic = this.entries[fromIndex]?.topic;
    if (fromTopic && label.length > LIMITS.connectionLabelLength) {
      appendNoteText(fromTopic, label);
      this.changes.record('longLabel');
    }
    return truncateText(label, LIMITS.connectionLabelLength);
  }
}
