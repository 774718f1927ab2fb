import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { AccountAction } from '@/src/lib/account/useAccountAction';
import { emailSchema } from '@/src/lib/model/email';

import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { ActionGroup } from './ActionGroup';
import { FailureNotice } from './FailureNotice';
import { PasskeyButton } from './PasskeyButton';

interface EmailFormProps {
  label: string;
  sendCode: AccountAction<string>;
  failureTitle: string;
  /** An address that the form refuses. */
  currentEmail?: string;
  offersPasskey?: boolean;
}

export function EmailForm({
  label,
  sendCode,
  failureTitle,
  currentEmail,
  offersPasskey,
}: EmailFormProps): ReactElement {
  const fieldSchema = emailSchema.refine((email) => email !== currentEmail, "That's already your address");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: fieldSchema })),
    defaultValues: { email: '' },
  });
  const typedEmail = useWatch({ control, name: 'email' });
  const submitForm = (): void => void handleSubmit(({ email }) => sendCode.run(email))();
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={label}
        placeholder="name@example.com"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChange={sendCode.clearFailure}
        onSubmitEditing={submitForm}
      />
      <ActionGroup>
        <FailureNotice title={failureTitle} action={sendCode} />
        <Button label="Send code" busy={sendCode.isPending} onPress={submitForm} />
        {offersPasskey && <PasskeyButton email={emailSchema.safeParse(typedEmail).data} />}
      </ActionGroup>
    </>
  );
}
