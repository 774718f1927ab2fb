import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { spacing } from '@/constants/tokens';
import { Button } from '@/src/components/Button';
import { Chip, ChipRow } from '@/src/components/Chip';
import { FormTextField } from '@/src/components/FormTextField';
import type { Editor } from '@/src/lib/editor/editor';
import { useEditor } from '@/src/lib/editor/editorContext';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { inviteMemberEndpoint } from '@/src/lib/model/api/sharing';
import { inviteFormSchema, memberRoleSchema } from '@/src/lib/model/sharing/invitations';
import { ROLE_LABELS } from '@/src/lib/model/sharing/members';
import { showToast } from '@/src/lib/overlays/toasts';
import { sendInvitations, summarizeInvitations } from '@/src/lib/sharing/sendInvitations';
import { describeSharingError } from '@/src/lib/sharing/sharingErrors';

type InviteDraft = z.input<typeof inviteFormSchema>;

const EMPTY_DRAFT: InviteDraft = { addresses: '', role: 'editor' };

/** Keeps what was typed while the sheet is closed, for as long as the map stays open. */
const draftsByEditor = new WeakMap<Editor, InviteDraft>();

export function InviteForm(): ReactElement {
  const editor = useEditor();
  const { clearErrors, control, formState, getValues, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: draftsByEditor.get(editor) ?? EMPTY_DRAFT,
    // A list that is still being typed always ends in an incomplete address.
    reValidateMode: 'onSubmit',
  });
  const { field: roleField } = useController({ control, name: 'role' });
  useEffect(() => () => void draftsByEditor.set(editor, getValues()), [editor, getValues]);

  const submitForm = handleSubmit(async ({ addresses, role }) => {
    const { addressesByOutcome, failure } = await sendInvitations(addresses, (email) =>
      callFunction(inviteMemberEndpoint, { mapId: editor.mapId, email, role }),
    );
    const remainingDraft = { addresses: failure?.addresses.join(', ') ?? '', role };
    draftsByEditor.set(editor, remainingDraft);
    reset(remainingDraft);
    if (failure) setError('addresses', { message: describeSharingError(failure.error) });
    else Keyboard.dismiss();
    if (addressesByOutcome.size > 0) {
      const tone = addressesByOutcome.has('mail-failed') ? 'error' : 'success';
      showToast(summarizeInvitations(addressesByOutcome), { tone });
    }
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="addresses"
        label="E-mail addresses"
        placeholder="E-mail addresses"
        hideLabel
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        readOnly={formState.isSubmitting}
        onChange={() => clearErrors()}
        onSubmitEditing={() => submitForm()}
      />
      <ChipRow>
        {memberRoleSchema.options.map((role) => (
          <Chip
            key={role}
            label={ROLE_LABELS[role]}
            selected={roleField.value === role}
            onPress={() => roleField.onChange(role)}
          />
        ))}
        <Button
          label="Invite"
          size="compact"
          busy={formState.isSubmitting}
          onPress={submitForm}
          style={styles.submit}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  submit: { minWidth: 104, marginLeft: 'auto' },
});
