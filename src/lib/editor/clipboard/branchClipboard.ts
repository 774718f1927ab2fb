import * as Clipboard from 'expo-clipboard';

import type { useAttachmentCopier } from '@/src/lib/files/useAttachmentCopier';
import type { BranchData } from '@/src/lib/model/branchData';
import { acceptCommand } from '@/src/lib/model/commandResult';
import { extractBranch } from '@/src/lib/model/commands/extractBranch';
import { insertBranch } from '@/src/lib/model/commands/insertBranch';
import { moveTopic } from '@/src/lib/model/commands/moveTopic';
import { getPlacementAfter, type Placement } from '@/src/lib/model/commands/placement';
import { prepareCopy } from '@/src/lib/model/commands/prepareCopy';
import { createId } from '@/src/lib/model/ids';
import { formatCount } from '@/src/lib/model/text';
import { showToast } from '@/src/lib/overlays/toasts';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';

import type { Editor } from '../editor';
import { deleteCutSource, restoreCutSource } from './cutSource';
import { pasteOutline } from './pasteOutline';

interface CopiedBranch {
  userId: string;
  mapId: string;
  topicId: string;
  data: BranchData;
  isCut: boolean;
  /** What the copy put on the system clipboard. Other text there means that the user has copied something since. */
  clipboardText: string;
}

// Outlives the editor, so that a branch can be pasted into another map.
let copiedBranch: CopiedBranch | null = null;

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** Copy, cut, paste and duplicate for one open map. */
export class BranchClipboard {
  constructor(
    private readonly editor: Editor,
    private readonly engine: SyncEngine,
    private readonly copyAttachments: ReturnType<typeof useAttachmentCopier>,
  ) {}

  /** A cut branch stays where it is until it is pasted, so that it cannot be lost in between. */
  async copyBranch(topicId: string, mode: 'copy' | 'cut'): Promise<void> {
    if (!this.editor.checkTopicsLoaded()) return;
    const { document, mapId, userId } = this.editor;
    const data = extractBranch(document, mapId, topicId);
    const clipboardText = data.topics
      .map(({ text, depth }) => '\t'.repeat(depth) + text.replace(/\s+/g, ' '))
      .join('\n');
    copiedBranch = { userId, mapId, topicId, data, isCut: mode === 'cut', clipboardText };
    await Clipboard.setStringAsync(clipboardText);
    const countLabel = formatCount(data.topics.length, 'topic');
    showToast(mode === 'cut' ? `Paste to move ${countLabel}` : `Copied ${countLabel}`, { tone: 'success' });
  }

  async copyAsText(topicId: string): Promise<void> {
    if (!this.editor.checkTopicsLoaded()) return;
    const { writeTextOutline } = await import('@/src/lib/model/outline/writeTextOutline');
    copiedBranch = null;
    await Clipboard.setStringAsync(
      writeTextOutline(extractBranch(this.editor.document, this.editor.mapId, topicId)),
    );
    showToast('Copied as text', { tone: 'success' });
  }

  async pasteInto(parentId: string): Promise<void> {
    const text = await Clipboard.getStringAsync();
    const branch = copiedBranch?.userId === this.editor.userId ? copiedBranch : null;
    if (branch && removeWhitespace(text) === removeWhitespace(branch.clipboardText))
      await this.pasteBranch(branch, parentId);
    else if (text.trim() === '') showToast('Nothing to paste. Copy a branch or a list first.');
    else await pasteOutline(this.editor, text, parentId);
  }

  duplicateBranch(topicId: string): void {
    if (!this.editor.checkTopicsLoaded()) return;
    const { document, mapId } = this.editor;
    const placement = getPlacementAfter(document, topicId);
    if (placement) this.insertCopy(extractBranch(document, mapId, topicId), placement);
  }

  private async pasteBranch(branch: CopiedBranch, parentId: string): Promise<void> {
    const { editor } = this;
    const isSameMap = branch.mapId === editor.mapId;
    if (branch.isCut && isSameMap && editor.document.getTopic(branch.topicId)) {
      if (!editor.execute(moveTopic(editor.document, branch.topicId, { parentId }))) return;
      branch.isCut = false;
      editor.revealTopic(branch.topicId);
      return;
    }
    const waitUntilSaved = this.insertCopy(branch.data, { parentId });
    if (!waitUntilSaved || !branch.isCut || isSameMap) return;
    branch.isCut = false;
    await this.completeMove(branch, waitUntilSaved);
  }

  /** Returns a function that resolves true once the server has the copy and its files, or null when refused. */
  private insertCopy(sourceData: BranchData, placement: Placement): (() => Promise<boolean>) | null {
    const { editor } = this;
    const data = prepareCopy(sourceData, editor.session.getStatus().map?.roles ?? {});
    const result = insertBranch(editor.document, data, placement, createId);
    if (!result.ok) {
      editor.execute(result);
      return null;
    }
    const [topTopicId = placement.parentId] = result.topicIds;
    const attachments = this.copyAttachments(editor.mapId, data, result.topicIds);
    editor.execute(acceptCommand([...result.patches, ...attachments.patches]));
    editor.revealTopic(topTopicId);
    editor.showUndoToast(`Added ${formatCount(data.topics.length, 'topic')}`);
    return async () => {
      const isSaved = (await editor.session.waitUntilSaved()) && (await attachments.waitUntilUploaded());
      return isSaved && editor.document.getTopic(topTopicId) !== undefined;
    };
  }

  private async completeMove(branch: CopiedBranch, waitUntilSaved: () => Promise<boolean>): Promise<void> {
    const pasteUndo = this.editor.waitForUndo();
    // Keeps this map open until the move is complete, even if the user leaves the editor.
    const target = this.engine.openMap(this.editor.mapId);
    const isSaved = await waitUntilSaved().finally(() => target.release());
    const deletionPatches = isSaved
      ? await deleteCutSource(this.engine, branch.mapId, branch.topicId, branch.data)
      : null;
    if (!deletionPatches) {
      showToast('The branch you cut was also kept in its original map.');
      return;
    }
    // Undoing the paste deletes the only remaining copy, so it must also restore the source.
    await pasteUndo;
    await restoreCutSource(this.engine, branch.mapId, deletionPatches);
    showToast('The branch you cut is back in its original map.');
  }
}
