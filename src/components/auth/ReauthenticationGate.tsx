import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestCode, SIGN_IN_FAILURE_TITLE, signInWithCode } from '@/src/lib/account/signIn';
import type { CodeRequest } from '@/src/lib/account/signInProgress';
import { useAccountAction, type ActionStatus } from '@/src/lib/account/useAccountAction';
import { useProfile } from '@/src/lib/account/useProfile';
import { requestSignInCodeEndpoint } from '@/src/lib/model/api/account';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ActionGroup } from './ActionGroup';
import { AuthPage } from './AuthPage';
import { CodePage } from './CodePage';
import { FailureNotice } from './FailureNotice';
import { PasskeyButton } from './PasskeyButton';

interface ReauthenticationProps {
  email: string;
  onSignedIn: () => void;
  onCancel: () => void;
}

function Reauthentication({ email, onSignedIn, onCancel }: ReauthenticationProps): ReactElement {
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const sendCode = useAccountAction((address: string) =>
    requestCode(requestSignInCodeEndpoint, address).then(setRequest),
  );

  if (request) {
    return (
      <CodePage
        request={request}
        sendCode={sendCode}
        submitLabel="Confirm"
        backLabel="Cancel"
        failureTitle={SIGN_IN_FAILURE_TITLE}
        onSubmit={(code) => signInWithCode(email, code).then(onSignedIn)}
        onBack={onCancel}
      />
    );
  }
  return (
    <AuthPage
      headline={"Confirm\nit's you"}
      message={
        <>
          This changes how you get into your account, so sign in again as{' '}
          <AppText variant="rowTitle">{email}</AppText> first.
        </>
      }
      onBack={onCancel}
    >
      <ActionGroup>
        <FailureNotice title={SIGN_IN_FAILURE_TITLE} action={sendCode} />
        <Button label="E-mail me a code" busy={sendCode.isPending} onPress={() => sendCode.run(email)} />
        <PasskeyButton email={email} onSignedIn={onSignedIn} />
      </ActionGroup>
    </AuthPage>
  );
}

/** When the server refuses `action` for an old session, asks for a fresh sign-in and then retries it. */
export function ReauthenticationGate({
  action,
  children,
}: {
  action: ActionStatus;
  children: ReactNode;
}): ReactElement {
  const profile = useProfile();
  const isSignInRequired = profile !== undefined && action.failure === 'recent-sign-in-required';
  return (
    <>
      {/* Hidden instead of unmounted, so that typed text is kept. */}
      <View style={isSignInRequired ? styles.hidden : styles.visible}>{children}</View>
      {isSignInRequired && (
        <Reauthentication email={profile.email} onSignedIn={action.retry} onCancel={action.clearFailure} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
