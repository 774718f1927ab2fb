import path from 'node:path';

/** Maps a storage path to a file directly inside FILES_DIRECTORY, whatever characters it holds. */
export function getDiskPath(storagePath: string, directory = process.env.FILES_DIRECTORY): string {
  if (!directory) throw new Error('Missing required setting FILES_DIRECTORY');
  return path.join(directory, `${encodeURIComponent(storagePath)}.bin`);
}
