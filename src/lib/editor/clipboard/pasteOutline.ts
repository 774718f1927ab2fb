import type { BranchData } from '@/src/lib/model/branchData';
import { insertBranch } from '@/src/lib/model/commands/insertBranch';
import { getPlacementAfter, type Placement } from '@/src/lib/model/commands/placement';
import { populateMap } from '@/src/lib/model/commands/populateMap';
import { createId } from '@/src/lib/model/ids';
import { DEFAULT_MAP_TITLE } from '@/src/lib/model/mapInfo';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { formatCount } from '@/src/lib/model/text';
import { findPastedLines } from '@/src/lib/model/textChange';
import { confirmAction } from '@/src/lib/overlays/dialogs';

import type { Editor } from '../editor';
import { runClipboardAction } from './runClipboardAction';

/** Resolves with null after showing why `text` could not be read. */
async function parseOutline(editor: Editor, text: string): Promise<BranchData | null> {
  const { readOutline } = await import('@/src/lib/model/outline/readOutline');
  const result = readOutline(text);
  if (result.ok) return result.data;
  editor.execute(result);
  return null;
}

/** True for a new map in which nothing has been entered. */
function isMapBlank({ document }: Editor): boolean {
  const root = document.getTopic(ROOT_TOPIC_ID);
  if (!root || document.isPartial || document.topicCount > 1) return false;
  if (root.note !== '' || root.links.length > 0) return false;
  return ['', DEFAULT_MAP_TITLE].includes(root.text) && !document.getTask(ROOT_TOPIC_ID);
}

function insertOutline(editor: Editor, data: BranchData, placement: Placement): void {
  const becomesMap = isMapBlank(editor) && data.topics.filter(({ depth }) => depth === 0).length === 1;
  const result = becomesMap
    ? populateMap(data, createId)
    : insertBranch(editor.document, data, placement, createId);
  if (!editor.execute(result) || !result.ok) return;
  if (becomesMap) editor.nameUntitledMap();
  editor.goToTopic(result.topicIds[0] ?? placement.parentId);
  editor.showUndoToast(`Added ${formatCount(data.topics.length, 'topic')}`);
}

export async function pasteOutline(editor: Editor, text: string, parentId: string): Promise<void> {
  const data = await parseOutline(editor, text);
  if (data) insertOutline(editor, data, { parentId });
}

/** A blank new topic is replaced by the pasted topics. Any other topic becomes their parent. */
function getPastePlacement(editor: Editor, topicId: string): Placement {
  const placement = editor.textEntry.isBlankNewTopic() ? getPlacementAfter(editor.document, topicId) : null;
  if (!placement) return { parentId: topicId };
  return {
    parentId: placement.parentId,
    index: editor.document.getSiblingIndex(topicId),
  };
}

async function offerOutline(
  editor: Editor,
  topicId: string,
  pastedText: string,
  fieldText: string,
): Promise<void> {
  const data = await parseOutline(editor, pastedText);
  if (!data) return;
  const addsBranch =
    data.topics.length > 1 &&
    (await confirmAction({
      title: `Add ${formatCount(data.topics.length, 'topic')}?`,
      message: 'You pasted a list. Each line can become a topic, nested as it is in the list.',
      confirmLabel: 'Add as branch',
      cancelLabel: 'Keep as text',
    }));
  if (!addsBranch) {
    editor.textEntry.changeText(fieldText);
    return;
  }
  const placement = getPastePlacement(editor, topicId);
  editor.textEntry.finishEntry();
  insertOutline(editor, data, placement);
}

/** Handles a change of the topic text field. Pasted lines are offered as a branch. */
export function handleEntryChange(editor: Editor, text: string): void {
  const { draft } = editor.state;
  const pastedText = draft && findPastedLines(draft.text, text);
  if (draft && pastedText) runClipboardAction(offerOutline(editor, draft.topicId, pastedText, text));
  else editor.textEntry.changeText(text);
}
