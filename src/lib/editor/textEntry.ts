import { LIMITS } from '@/constants/limits';
import type { CommandResult } from '@/src/lib/model/commandResult';
import { deleteBranch, setTextField } from '@/src/lib/model/commands/editTopic';
import { addTopic } from '@/src/lib/model/commands/insertBranch';
import { moveTopic } from '@/src/lib/model/commands/moveTopic';
import { indentTopic, outdentTopic } from '@/src/lib/model/commands/stepTopic';
import { getPlacementAfter, type Placement } from '@/src/lib/model/commands/placement';
import { REFUSALS } from '@/src/lib/model/commands/refusals';
import { createId } from '@/src/lib/model/ids';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { limitTextChange } from '@/src/lib/model/textChange';

import type { Editor } from './editor';

const SAVE_DELAY_MS = 500;
/** A main branch added after the last one takes the lighter side, so that a typed run fills both sides. */
const LIGHTER_SIDE_PLACEMENT: Placement = { parentId: ROOT_TOPIC_ID };

export type NextTopicRelation = 'child' | 'sibling' | 'outdent';

interface ActiveEntry {
  topicId: string;
  isNew: boolean;
  /** The stored text that the field started from, or that it last saved. */
  baseText: string;
  /** Adding a topic and typing its text form one undo step. */
  undoGroupKey: string;
}

function isLastMainBranch(document: MapDocument, topicId: string | null): boolean {
  return document.getChildIds(ROOT_TOPIC_ID).at(-1) === topicId;
}

function outdentNewTopic(document: MapDocument, topicId: string): CommandResult {
  return isLastMainBranch(document, document.getParentId(topicId))
    ? moveTopic(document, topicId, LIGHTER_SIDE_PLACEMENT)
    : outdentTopic(document, topicId);
}

/** Typing into topics, one after another, in a single text field. */
export class TextEntry {
  private entry: ActiveEntry | null = null;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly editor: Editor) {}

  editTopic(topicId: string): void {
    this.closeEntry();
    this.openEntry(topicId, false, createId());
  }

  addTopic(placement: Placement): void {
    this.closeEntry();
    const topicId = createId();
    this.editor.execute(addTopic(this.editor.document, topicId, placement), topicId);
    this.openEntry(topicId, true, topicId);
  }

  addRelative(topicId: string, relation: NextTopicRelation): void {
    this.addTopic(this.getRelativePlacement(topicId, relation));
  }

  changeText(text: string): void {
    const { draft } = this.editor.state;
    if (!draft) return;
    const limitedText = limitTextChange(draft.text, text, LIMITS.topicTextLength);
    if (limitedText !== text) this.editor.execute(REFUSALS.textTooLong);
    this.editor.store.setState({ draft: { topicId: draft.topicId, text: limitedText } });
    this.saveTimer ??= setTimeout(() => this.saveDraft(), SAVE_DELAY_MS);
  }

  /** Saves the topic and starts the next one. A blank new topic is moved instead, so that none is left behind. */
  continueEntry(relation: NextTopicRelation): void {
    if (!this.entry) return;
    const { topicId, undoGroupKey } = this.entry;
    if (!this.isBlankNewTopic()) {
      this.addRelative(topicId, relation);
    } else if (relation !== 'sibling') {
      const command = relation === 'child' ? indentTopic : outdentNewTopic;
      this.editor.execute(command(this.editor.document, topicId), undoGroupKey);
      this.editor.revealTopic(topicId);
    }
  }

  /** Return starts a sibling, or ends the run on a blank new topic. */
  submitEntry(): void {
    if (this.isBlankNewTopic()) this.finishEntry();
    else this.continueEntry('sibling');
  }

  finishEntry = (): void => {
    if (!this.entry) return;
    this.closeEntry();
    this.editor.store.setState({ draft: null });
  };

  saveDraft(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    const text = this.editor.state.draft?.text.trim();
    const { entry } = this;
    if (!entry || text === undefined || text === entry.baseText.trim()) return;
    const command = setTextField(this.editor.document, entry.topicId, 'text', text, entry.baseText);
    entry.baseText = text;
    this.editor.execute(command, entry.undoGroupKey);
  }

  /** True for a topic that this run added and that nobody has put anything into. */
  isBlankNewTopic(): boolean {
    const { document, state } = this.editor;
    if (!this.entry?.isNew || state.draft?.text.trim() !== '') return false;
    const { topicId, baseText } = this.entry;
    const topic = document.getTopic(topicId);
    if (!topic || topic.text !== baseText || document.getTask(topicId)) return false;
    const contents = [topic.note, topic.links, topic.attachmentIds, document.getChildIds(topicId)];
    return contents.every((content) => content.length === 0);
  }

  private getRelativePlacement(topicId: string, relation: NextTopicRelation): Placement {
    const { document, state } = this.editor;
    const topTopicId = state.focusTopicId ?? ROOT_TOPIC_ID;
    if (relation === 'child' || topicId === topTopicId) return { parentId: topicId };
    const parentId = document.getParentId(topicId) ?? topTopicId;
    const precedingId = relation === 'outdent' && parentId !== topTopicId ? parentId : topicId;
    if (isLastMainBranch(document, precedingId)) return LIGHTER_SIDE_PLACEMENT;
    return getPlacementAfter(document, precedingId) ?? { parentId: topTopicId };
  }

  private openEntry(topicId: string, isNew: boolean, undoGroupKey: string): void {
    const topic = this.editor.document.getTopic(topicId);
    if (topic) {
      this.entry = { topicId, isNew, baseText: topic.text, undoGroupKey };
      this.editor.revealTopic(topicId);
    }
    this.editor.store.setState({ draft: topic ? { topicId, text: topic.text } : null, isSearching: false });
  }

  private closeEntry(): void {
    if (!this.entry) return;
    this.saveDraft();
    const { topicId, undoGroupKey } = this.entry;
    const isBlank = this.isBlankNewTopic();
    this.entry = null;
    if (isBlank) {
      this.editor.selectNeighbor(topicId);
      this.editor.execute(deleteBranch(this.editor.document, topicId), undoGroupKey);
    } else if (topicId === ROOT_TOPIC_ID) {
      this.editor.nameUntitledMap();
    }
  }
}
