import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { RETRYABLE_FAILURES } from '@/src/lib/account/failures';
import type { CodeRequest } from '@/src/lib/account/signInProgress';
import { useAccountAction, type AccountAction } from '@/src/lib/account/useAccountAction';
import { CODE_LIFETIME_MINUTES, CODE_RULES } from '@/src/lib/model/api/account';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { AuthPage } from './AuthPage';
import { CodeInput } from './CodeInput';
import { FailureNotice } from './FailureNotice';
import { ResendButton } from './ResendButton';

interface CodePageProps {
  request: CodeRequest;
  /** Sends another code, and updates `request.sentAt`. */
  sendCode: AccountAction<string>;
  submitLabel: string;
  backLabel: string;
  failureTitle: string;
  onSubmit: (code: string) => Promise<void>;
  onBack: () => void;
}

/** Takes an e-mailed code, and submits it on the last digit. */
export function CodePage({
  request,
  sendCode,
  submitLabel,
  backLabel,
  failureTitle,
  onSubmit,
  onBack,
}: CodePageProps): ReactElement {
  const [code, setCode] = useState('');
  const submitCode = useAccountAction(onSubmit, (failure) => {
    if (!RETRYABLE_FAILURES.includes(failure)) setCode('');
  });

  function resendCode(): void {
    submitCode.clearFailure();
    sendCode.run(request.email);
  }

  function changeCode(newCode: string): void {
    if (submitCode.isPending || newCode === code) return;
    setCode(newCode);
    submitCode.clearFailure();
    sendCode.clearFailure();
    if (newCode.length === CODE_RULES.length) submitCode.run(newCode);
  }

  return (
    <AuthPage
      headline={'Check your\ninbox'}
      message={
        <>
          We sent a code to <AppText variant="rowTitle">{request.email}</AppText>.{'\n'}It works for{' '}
          {CODE_LIFETIME_MINUTES} minutes.
        </>
      }
      onBack={onBack}
    >
      <CodeInput code={code} onChange={changeCode} />
      <FailureNotice title={failureTitle} action={submitCode} />
      <FailureNotice title={failureTitle} action={sendCode} />
      <View style={styles.actions}>
        <Button
          label={submitLabel}
          disabled={code.length < CODE_RULES.length}
          busy={submitCode.isPending}
          onPress={() => submitCode.run(code)}
          style={styles.submitButton}
        />
        <ResendButton
          key={request.sentAt}
          sentAt={request.sentAt}
          busy={sendCode.isPending}
          onPress={resendCode}
        />
        <Button label={backLabel} variant="link" size="pill" onPress={onBack} />
      </View>
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center' },
  submitButton: { minWidth: '68%', marginVertical: spacing.sm },
});
