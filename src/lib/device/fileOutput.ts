import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { createNameAllocator, sanitizeFileName } from '@/src/lib/model/fileNames';
import { createId } from '@/src/lib/model/ids';
import { addImageExtension, isImageMime } from '@/src/lib/model/mimeTypes';

import { PermissionDeniedError, type OutputFile, type SaveResult } from './fileTypes';

const OUTPUT_DIRECTORY = 'Output';
/** The Expo pickers copy the chosen files into the last two. */
const TEMPORARY_DIRECTORIES = [OUTPUT_DIRECTORY, 'DocumentPicker', 'ImagePicker'];
/** What Directory.pickDirectoryAsync rejects with on iOS and on Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
/** Paths.join does not percent-encode these, and on Android java.net.URI rejects them. */
const UNENCODED_URI_CHARACTERS = /[[\]^]/g;

/** Other apps show the name in the URI, and may read the file long after the share sheet has closed. */
function writeTemporaryFile({ name, bytes }: OutputFile): string {
  const uri = Paths.join(Paths.cache, OUTPUT_DIRECTORY, createId(), sanitizeFileName(name));
  const file = new File(uri.replace(UNENCODED_URI_CHARACTERS, encodeURIComponent));
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export function clearTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export async function shareFile(file: OutputFile): Promise<void> {
  await shareAsync(writeTemporaryFile(file), { mimeType: file.mime, dialogTitle: file.name });
}

/** Opens Quick Look on iOS and the default app on Android, or the share sheet when no app handles the type. */
export async function openFile(file: OutputFile): Promise<void> {
  try {
    await viewDocument({ uri: writeTemporaryFile(file), mimeType: file.mime, headerTitle: file.name });
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) throw error;
    await shareFile(file);
  }
}

async function saveToPhotos(file: OutputFile): Promise<SaveResult> {
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly, []);
  if (!granted) throw new PermissionDeniedError('savePhotos');
  // The photo library takes a file's type from its extension.
  await Asset.create(writeTemporaryFile({ ...file, name: addImageExtension(file.name, file.mime) }));
  return 'photos';
}

async function saveToDirectory({ name, mime, bytes }: OutputFile): Promise<SaveResult> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    const allocateName = createNameAllocator(directory.list().map((entry) => entry.name));
    directory.createFile(allocateName(sanitizeFileName(name)), mime).write(bytes);
    return 'directory';
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) return 'cancelled';
    throw error;
  }
}

/** Saves an image to the photo library, and any other file to a directory that the user picks. */
export function saveFile(file: OutputFile): Promise<SaveResult> {
  return isImageMime(file.mime) ? saveToPhotos(file) : saveToDirectory(file);
}
