import * as Clipboard from 'expo-clipboard';

import { removeLink, saveLink } from '@/src/lib/model/commands/links';
import type { Editor } from '@/src/lib/editor/editor';
import { linkSchema, normalizeLink } from '@/src/lib/model/links';
import { promptText } from '@/src/lib/overlays/dialogs';
import { showToast } from '@/src/lib/overlays/toasts';

/**
 * Asks for a link, starting from `currentLink` when there is one. Resolves with null when the user cancels.
 * `findError` can refuse a valid link, which keeps the dialog open with the typed text.
 */
export function promptLink(
  currentLink?: string,
  findError?: (link: string) => string | undefined,
): Promise<string | null> {
  return promptText({
    title: currentLink === undefined ? 'Add link' : 'Edit link',
    label: 'Address',
    initialValue: currentLink ?? '',
    confirmLabel: currentLink === undefined ? 'Add' : 'Save',
    schema: linkSchema.superRefine((link, context) => {
      const message = findError?.(link);
      if (message !== undefined) context.addIssue(message);
    }),
    inputProps: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false, placeholder: 'example.com' },
  });
}

/** Adds a link to the topic, or edits `currentLink`. */
export async function enterLink(editor: Editor, topicId: string, currentLink?: string): Promise<void> {
  const link = await promptLink(currentLink, (candidate) => {
    const result = saveLink(editor.document, topicId, candidate, currentLink);
    return result.ok ? undefined : result.message;
  });
  if (link !== null) editor.execute(saveLink(editor.document, topicId, link, currentLink));
}

export async function pasteLink(editor: Editor, topicId: string): Promise<void> {
  // Reading rejects when the user denies access to the clipboard.
  const link = normalizeLink(await Clipboard.getStringAsync().catch(() => ''));
  if (link === null) showToast('No link to paste. Copy one first, or use Add link.', { tone: 'error' });
  else editor.execute(saveLink(editor.document, topicId, link));
}

export function removeLinkWithUndo(editor: Editor, topicId: string, link: string): void {
  if (editor.execute(removeLink(editor.document, topicId, link))) editor.showUndoToast('Link removed');
}
