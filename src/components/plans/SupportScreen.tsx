import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useProfile } from '@/src/lib/account/useProfile';
import { describeCallError } from '@/src/lib/callErrors';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { contactSupportEndpoint, supportRequestSchema } from '@/src/lib/model/api/plans';
import { isPaidPlan } from '@/src/lib/model/plans';
import { navigateBack } from '@/src/lib/navigation';
import { useDiscardConfirmation } from '@/src/lib/overlays/useDiscardConfirmation';
import { usePlan } from '@/src/lib/plans/usePlanStatus';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { FormTextField } from '../FormTextField';
import { Notice } from '../Notice';
import { Screen } from '../Screen';

const FAILURE_MESSAGES = { 'rate-limited': "You've sent several messages just now. Try again in an hour." };

export function SupportScreen(): ReactElement {
  const email = useProfile()?.email ?? 'your address';
  const isPriority = isPaidPlan(usePlan());
  const [isSent, setIsSent] = useState(false);
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isDirty, isSubmitting },
  } = useForm({ resolver: zodResolver(supportRequestSchema), defaultValues: { message: '' } });
  useDiscardConfirmation(isDirty && !isSent);

  const submitForm = handleSubmit(async (request) => {
    try {
      await callFunction(contactSupportEndpoint, request);
      setIsSent(true);
    } catch (error) {
      setError('root', { message: describeCallError(error, FAILURE_MESSAGES) });
    }
  });

  return (
    <Screen kind="stack" title="Contact support">
      {isSent ? (
        <EmptyState
          headline="Message sent"
          accentSuffix="sent"
          message={`Thanks for writing. We'll reply to ${email}.`}
          action={{ label: 'Done', onPress: navigateBack }}
        />
      ) : (
        <>
          <AppText tone="secondary">{`Tell us what happened or what you need. We'll reply to ${email}.`}</AppText>
          {isPriority && (
            <Notice
              icon="flash-outline"
              tone="accent"
              title="Priority support"
              message="Your plan puts this message at the front of the queue."
            />
          )}
          <FormTextField control={control} name="message" label="Message" multiline style={styles.message} />
          {errors.root && (
            <Notice
              icon="alert-circle-outline"
              tone="danger"
              title="Couldn't send your message"
              message={errors.root.message}
            />
          )}
          <Button label="Send" busy={isSubmitting} onPress={() => void submitForm()} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { height: 180, textAlignVertical: 'top' },
});
