import { useState } from 'react';

import { pickDocuments } from '@/src/lib/device/documentPicker';
import { reportError } from '@/src/lib/errorReporting';

import { loadImportPreview, type ImportPreview, type ImportProgress } from './loadImportPreview';

type ImportState =
  | { step: 'start' }
  | { step: 'reading'; fileName: string; progress: ImportProgress }
  | { step: 'preview'; fileName: string; preview: ImportPreview }
  | { step: 'failed'; fileName?: string; message: string };

const UNEXPECTED_FAILURE_MESSAGE =
  "The file couldn't be opened. Check that it's downloaded to this device, then try again.";

/** Returns the state of the import and the function that picks a file. Cancelling the picker keeps the state. */
export function useImportFile(): [ImportState, () => void] {
  const [state, setState] = useState<ImportState>({ step: 'start' });

  async function pickAndReadFile(): Promise<void> {
    const [file] = await pickDocuments({ multiple: false });
    if (!file) return;
    const fileName = file.name;
    const result = await loadImportPreview(file, (progress) =>
      setState({ step: 'reading', fileName, progress }),
    );
    setState(
      result.ok
        ? { step: 'preview', fileName, preview: result.preview }
        : { step: 'failed', fileName, message: result.message },
    );
  }

  function handleFailure(error: unknown): void {
    reportError(error);
    setState({ step: 'failed', message: UNEXPECTED_FAILURE_MESSAGE });
  }

  return [state, () => void pickAndReadFile().catch(handleFailure)];
}
