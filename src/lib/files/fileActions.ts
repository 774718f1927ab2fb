import { openSettings } from 'expo-linking';

import { openFile, saveFile, shareFile } from '@/src/lib/device/fileOutput';
import { PermissionDeniedError, type DevicePermission, type OutputFile } from '@/src/lib/device/fileTypes';
import { playHaptic } from '@/src/lib/device/haptics';
import { getIsOnline } from '@/src/lib/device/network';
import { reportError } from '@/src/lib/errorReporting';
import { confirmAction } from '@/src/lib/overlays/dialogs';
import { showToast } from '@/src/lib/overlays/toasts';

import { FileUnavailableError } from './downloadFile';

const PERMISSION_EXPLANATIONS: Record<DevicePermission, { title: string; message: string }> = {
  photos: {
    title: 'Photo access is off',
    message: 'To attach a photo, let Offshoot see your photos in Settings. You can still attach documents.',
  },
  camera: {
    title: 'Camera access is off',
    message: 'To take a photo, let Offshoot use the camera in Settings. You can still attach documents.',
  },
  savePhotos: {
    title: 'Photo access is off',
    message: 'To save this picture, let Offshoot add to your photos in Settings. You can still share it.',
  },
};

const SAVE_MESSAGES = {
  photos: 'Saved to your photos',
  directory: 'Saved',
  download: 'Saved to your downloads',
};

async function explainDeniedPermission(permission: DevicePermission): Promise<void> {
  const isConfirmed = await confirmAction({
    ...PERMISSION_EXPLANATIONS[permission],
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await openSettings();
}

/** Tells the user why picking, opening, saving or sharing failed. `verb` names the action, such as "save". */
export function showFileError(error: unknown, verb: string): void {
  if (error instanceof PermissionDeniedError) {
    explainDeniedPermission(error.permission).catch(reportError);
  } else if (error instanceof FileUnavailableError) {
    const message = getIsOnline()
      ? "Couldn't download this file. Check your connection and try again."
      : "This file isn't on this device yet. Open it once you're back online.";
    showToast(message, { tone: 'error' });
  } else {
    reportError(error);
    showToast(`Couldn't ${verb} the file. Try again.`, { tone: 'error' });
  }
}

async function saveFileAndConfirm(file: OutputFile): Promise<void> {
  const result = await saveFile(file);
  if (result === 'cancelled') return;
  playHaptic('success');
  showToast(SAVE_MESSAGES[result], { tone: 'success' });
}

const OUTPUT_ACTIONS = { open: openFile, save: saveFileAndConfirm, share: shareFile };
export type FileAction = keyof typeof OUTPUT_ACTIONS;

/** Hands a file to the system, and tells the user if that fails. */
export function runFileAction(action: FileAction, file: OutputFile): void {
  OUTPUT_ACTIONS[action](file).catch((error: unknown) => showFileError(error, action));
}
