import { LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/src/lib/device/fileTypes';
import type { Editor } from '@/src/lib/editor/editor';
import { reportError } from '@/src/lib/errorReporting';
import { refuseCommand, type CommandResult } from '@/src/lib/model/commandResult';
import { addAttachment, ATTACHMENT_REFUSALS } from '@/src/lib/model/commands/attachments';
import { createId } from '@/src/lib/model/ids';

import type { AccountFiles } from './accountFiles';

const STORAGE_REFUSAL = refuseCommand("Couldn't add this file. Check your free space, then try again");

/** The names of the files that were not attached, keyed by the message that says why. */
export type AttachRefusals = Map<string, string[]>;

async function attachFile(
  editor: Editor,
  files: AccountFiles,
  topicId: string,
  { name: fileName, mime, sizeBytes: reportedSizeBytes, readBytes }: PickedFile,
  undoGroupKey: string,
): Promise<CommandResult> {
  const { document, mapId, userId: uploaderId } = editor;
  const id = createId();
  const createCommand = (sizeBytes: number): CommandResult =>
    addAttachment(document, mapId, { id, topicId, fileName, mime, sizeBytes, uploaderId });

  const precheck = createCommand(reportedSizeBytes);
  if (!precheck.ok) return precheck;
  const bytes = await readBytes();
  if (bytes.length > LIMITS.fileSizeBytes) return ATTACHMENT_REFUSALS.tooLarge;

  // The bytes and the job are stored first, so that no restart leaves a record with nothing to upload.
  const file = { mapId, attachmentId: id, sizeBytes: bytes.length };
  await files.cache.write(file, bytes);
  await files.uploads.enqueue(file, file);
  const command = createCommand(bytes.length);
  if (command.ok) editor.execute(command, undoGroupKey);
  return command;
}

/** Attaches every acceptable file, all as one undo step. */
export async function attachFiles(
  editor: Editor,
  files: AccountFiles,
  topicId: string,
  pickedFiles: readonly PickedFile[],
): Promise<AttachRefusals> {
  const undoGroupKey = createId();
  const refusals: AttachRefusals = new Map();
  for (const pickedFile of pickedFiles) {
    const result = await attachFile(editor, files, topicId, pickedFile, undoGroupKey).catch(
      (error: unknown) => {
        reportError(error);
        return STORAGE_REFUSAL;
      },
    );
    if (!result.ok) refusals.set(result.message, [...(refusals.get(result.message) ?? []), pickedFile.name]);
  }
  return refusals;
}
