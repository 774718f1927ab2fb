import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AccountFiles } from './accountFiles';
import type { JobState } from './uploadJob';
import type { UploadQueueState } from './uploadQueue';

const UNSENT_STATES: readonly JobState[] = ['unknown', 'pending', 'uploading', 'failed'];

export const FilesContext = createContext<AccountFiles | null>(null);

export function useAccountFiles(): AccountFiles {
  const files = use(FilesContext);
  if (!files) throw new Error('useAccountFiles requires a FilesContext provider');
  return files;
}

export function useUploadState<Value>(select: (state: UploadQueueState) => Value): Value {
  return useStore(useAccountFiles().uploads.store, select);
}

/** Attachments whose bytes would be lost by signing out. */
export function useUnsentUploadCount(): number {
  return useUploadState(
    ({ jobStates }) => [...jobStates.values()].filter((state) => UNSENT_STATES.includes(state)).length,
  );
}
