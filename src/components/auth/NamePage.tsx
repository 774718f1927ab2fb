import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useAccountAction } from '@/src/lib/account/useAccountAction';
import { writeDisplayName } from '@/src/lib/firebase/profile';
import { displayNameSchema, suggestDisplayName, type Profile } from '@/src/lib/model/profile';

import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { ActionGroup } from './ActionGroup';
import { AuthPage } from './AuthPage';
import { FailureNotice } from './FailureNotice';

const formSchema = z.object({ displayName: displayNameSchema });

export function NamePage({ profile }: { profile: Profile }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: suggestDisplayName(profile.email) },
  });
  const saveName = useAccountAction((displayName: string) => writeDisplayName(profile.userId, displayName));
  const submitForm = (): void => void handleSubmit(({ displayName }) => saveName.run(displayName))();
  return (
    <AuthPage
      headline={'What should\nwe call you?'}
      message="Teammates see this name on the maps you share. You can change it later in Account."
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onChange={saveName.clearFailure}
        onSubmitEditing={submitForm}
      />
      <ActionGroup>
        <FailureNotice title="Couldn't save your name" action={saveName} />
        <Button label="Continue" busy={saveName.isPending} onPress={submitForm} />
      </ActionGroup>
    </AuthPage>
  );
}
