import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SIGN_IN_FAILURE_TITLE, signInWithCode, startCodeSignIn } from '@/src/lib/account/signIn';
import { updateSignInProgress, useSignInProgress } from '@/src/lib/account/signInProgress';
import { useAccountAction } from '@/src/lib/account/useAccountAction';

import { CodePage } from './CodePage';

function returnToEmail(): void {
  updateSignInProgress({ codeRequest: null });
  router.dismissTo('/email');
}

export function CodeScreen(): ReactElement {
  // A copy, so that the page keeps its content while it animates out.
  const [request, setRequest] = useState(() => useSignInProgress.getState().codeRequest);
  const sendCode = useAccountAction((email: string) => startCodeSignIn(email).then(setRequest));
  if (!request) return <Redirect href="/welcome" />;
  return (
    <CodePage
      request={request}
      sendCode={sendCode}
      submitLabel="Sign in"
      backLabel="Use another address"
      failureTitle={SIGN_IN_FAILURE_TITLE}
      onSubmit={(code) => signInWithCode(request.email, code)}
      onBack={returnToEmail}
    />
  );
}
