import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SIGN_IN_FAILURE_TITLE, startCodeSignIn } from '@/src/lib/account/signIn';
import { useAccountAction } from '@/src/lib/account/useAccountAction';
import { navigateBack } from '@/src/lib/navigation';

import { AuthPage } from './AuthPage';
import { EmailForm } from './EmailForm';

export function EmailScreen(): ReactElement {
  const sendCode = useAccountAction(async (email: string) => {
    await startCodeSignIn(email);
    router.navigate('/code');
  });
  return (
    <AuthPage
      headline={"What's your\ne-mail?"}
      message="We'll send you a code to sign in. If you're new, it creates your free account."
      onBack={navigateBack}
    >
      <EmailForm
        label="E-mail address"
        sendCode={sendCode}
        failureTitle={SIGN_IN_FAILURE_TITLE}
        offersPasskey
      />
    </AuthPage>
  );
}
