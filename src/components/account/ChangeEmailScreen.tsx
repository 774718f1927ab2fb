import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { requestCode } from '@/src/lib/account/signIn';
import type { CodeRequest } from '@/src/lib/account/signInProgress';
import { useAccountAction } from '@/src/lib/account/useAccountAction';
import { useProfile } from '@/src/lib/account/useProfile';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { confirmEmailChangeEndpoint, requestEmailChangeEndpoint } from '@/src/lib/model/api/account';
import { navigateBack } from '@/src/lib/navigation';
import { showToast } from '@/src/lib/overlays/toasts';

import { AuthPage } from '../auth/AuthPage';
import { CodePage } from '../auth/CodePage';
import { EmailForm } from '../auth/EmailForm';
import { ReauthenticationGate } from '../auth/ReauthenticationGate';

const FAILURE_TITLE = "Couldn't change your address";

async function confirmEmailChange(email: string, code: string): Promise<void> {
  await callFunction(confirmEmailChangeEndpoint, { email, code });
  showToast('Address changed', { tone: 'success' });
  router.dismissTo('/settings/profile');
}

export function ChangeEmailScreen(): ReactElement {
  const currentEmail = useProfile()?.email;
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const sendCode = useAccountAction((email: string) =>
    requestCode(requestEmailChangeEndpoint, email).then(setRequest),
  );
  return (
    <ReauthenticationGate action={sendCode}>
      {request ? (
        <CodePage
          request={request}
          sendCode={sendCode}
          submitLabel="Change address"
          backLabel="Use another address"
          failureTitle={FAILURE_TITLE}
          onSubmit={(code) => confirmEmailChange(request.email, code)}
          onBack={() => setRequest(null)}
        />
      ) : (
        <AuthPage
          headline={'Change your\naddress'}
          message="We'll send a code to the new address, and tell the old one about the change."
          onBack={navigateBack}
        >
          <EmailForm
            label="New e-mail address"
            sendCode={sendCode}
            failureTitle={FAILURE_TITLE}
            currentEmail={currentEmail}
          />
        </AuthPage>
      )}
    </ReauthenticationGate>
  );
}
