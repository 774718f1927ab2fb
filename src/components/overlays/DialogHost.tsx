import type { ReactElement } from 'react';

import { closeDialog, useDialogStore } from '@/src/lib/overlays/dialogs';

import { AppText } from '../AppText';
import { ActionMenu } from './ActionMenu';
import { DialogFrame } from './DialogFrame';
import { PromptDialog } from './PromptDialog';

export function DialogHost(): ReactElement | null {
  const { queue, closedCount } = useDialogStore();
  const [dialog] = queue;
  if (!dialog) return null;

  if (dialog.kind === 'menu') {
    return <ActionMenu key={closedCount} options={dialog.options} onClose={() => closeDialog(dialog)} />;
  }
  if (dialog.kind === 'prompt') {
    const resolvePrompt = (value: string | null): void => {
      closeDialog(dialog);
      dialog.resolve(value);
    };
    return <PromptDialog key={closedCount} options={dialog.options} onClose={resolvePrompt} />;
  }
  const resolveConfirmation = (isConfirmed: boolean): void => {
    closeDialog(dialog);
    dialog.resolve(isConfirmed);
  };
  return (
    <DialogFrame
      key={closedCount}
      {...dialog.options}
      onConfirm={() => resolveConfirmation(true)}
      onCancel={() => resolveConfirmation(false)}
    >
      <AppText tone="secondary">{dialog.options.message}</AppText>
    </DialogFrame>
  );
}
