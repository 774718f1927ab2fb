import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { useAccountAction } from '@/src/lib/account/useAccountAction';
import { useSignOut } from '@/src/lib/account/useSignOut';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { cancelAccountDeletionEndpoint } from '@/src/lib/model/api/account';
import { showToast } from '@/src/lib/overlays/toasts';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ActionGroup } from './ActionGroup';
import { AuthPage } from './AuthPage';
import { FailureNotice } from './FailureNotice';

export function DeletionPendingPage({ deleteAt }: { deleteAt: number }): ReactElement {
  const signOut = useSignOut();
  const cancelDeletion = useAccountAction(async () => {
    await callFunction(cancelAccountDeletionEndpoint, {});
    showToast('Deletion cancelled. Welcome back.', { tone: 'success' });
  });
  return (
    <AuthPage
      headline={'Your account\nwill be deleted'}
      message={
        <>
          It goes, with every map you own, on{' '}
          <AppText variant="rowTitle">{format(deleteAt, "EEEE d MMMM 'at' HH:mm")}</AppText>. Until then you
          can change your mind and keep everything.
        </>
      }
    >
      <ActionGroup>
        <FailureNotice title="Couldn't cancel the deletion" action={cancelDeletion} />
        <Button label="Keep my account" busy={cancelDeletion.isPending} onPress={cancelDeletion.run} />
        <Button label="Sign out" variant="secondary" onPress={signOut.run} />
      </ActionGroup>
    </AuthPage>
  );
}
