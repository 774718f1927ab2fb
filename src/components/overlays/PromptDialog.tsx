import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { PromptOptions } from '@/src/lib/overlays/dialogs';

import { FormTextField } from '../FormTextField';
import { DialogFrame } from './DialogFrame';

interface PromptDialogProps {
  options: PromptOptions;
  onClose: (value: string | null) => void;
}

export function PromptDialog({ options, onClose }: PromptDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: options.schema })),
    defaultValues: { value: options.initialValue },
  });
  const submitForm = (): void => void handleSubmit(({ value }) => onClose(value))();
  return (
    <DialogFrame
      title={options.title}
      confirmLabel={options.confirmLabel}
      cancelLabel={options.cancelLabel}
      onConfirm={submitForm}
      onCancel={() => onClose(null)}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        {...options.inputProps}
        control={control}
        name="value"
        label={options.label}
        onSubmitEditing={submitForm}
      />
    </DialogFrame>
  );
}
