import { copyText } from '@/src/lib/copyText';
import { createId } from '@/src/lib/model/ids';
import type { MapInfo } from '@/src/lib/model/mapInfo';
import { confirmAction } from '@/src/lib/overlays/dialogs';
import { showToast } from '@/src/lib/overlays/toasts';
import type { RecoveredEdit } from '@/src/lib/sync/recovered/recoveredStore';
import { restoreEdit } from '@/src/lib/sync/recovered/restoreEdit';
import type { SyncEngine } from '@/src/lib/sync/syncEngine';

export async function restoreRecoveredEdit(engine: SyncEngine, edit: RecoveredEdit): Promise<void> {
  const result = await restoreEdit(engine, edit, createId);
  if (result.ok) showToast('Changes restored', { tone: 'success' });
  else showToast(result.message, { tone: 'error' });
}

export async function discardRecoveredEdit(engine: SyncEngine, edit: RecoveredEdit): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Discard these changes?',
    message: "They are only on this device, so you can't get them back.",
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (isConfirmed) await engine.discardRecoveredEdit(edit.id);
}

export async function discardOverLimitMap(engine: SyncEngine, map: MapInfo): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Discard “${map.title}”?`,
    message: "This map is only on this device, so you can't get it back.",
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (isConfirmed) await engine.discardMap(map.id);
}

export function copyRecoveredText(text: string): Promise<void> {
  return copyText(text, {
    success: 'Text copied',
    failure: "Couldn't copy the text. Select it to copy it yourself.",
  });
}
