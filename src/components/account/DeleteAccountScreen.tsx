import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';

import { ACCOUNT_DELETION_GRACE_DAYS } from '@/constants/limits';
import { colors } from '@/constants/tokens';
import { useAccountAction } from '@/src/lib/account/useAccountAction';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { requestAccountDeletionEndpoint } from '@/src/lib/model/api/account';
import { navigateBack } from '@/src/lib/navigation';
import { confirmAction } from '@/src/lib/overlays/dialogs';

import { AppText } from '../AppText';
import { FailureNotice } from '../auth/FailureNotice';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { DescriptionList, type DescriptionItem } from './DescriptionList';

const DELETED_DATA: DescriptionItem[] = [
  {
    icon: 'git-network-outline',
    title: 'Every map you own',
    description: 'With its files and public link. Its members get a warning straight away.',
  },
  {
    icon: 'people-outline',
    title: 'Your place on shared maps',
    description: "Your tasks there are unassigned. What you added stays with the map's owner.",
  },
  { icon: 'person-outline', title: 'Your profile', description: 'Your name, address, passkeys and plan.' },
];

export function DeleteAccountScreen(): ReactElement {
  const [deletionDate] = useState(() =>
    format(addDays(Date.now(), ACCOUNT_DELETION_GRACE_DAYS), 'EEEE d MMMM'),
  );
  // Once the profile is marked, AccountGate shows the pending deletion in place of every screen.
  const requestDeletion = useAccountAction(() =>
    callFunction(requestAccountDeletionEndpoint, {}).then(navigateBack),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: `Your account and every map you own will be gone for good on ${deletionDate}.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) requestDeletion.run();
  }

  return (
    <Screen kind="stack" title="Delete account">
      <AppText tone="secondary">
        We wait {ACCOUNT_DELETION_GRACE_DAYS} days, then delete your account for good on{' '}
        <AppText variant="rowTitle">{deletionDate}</AppText>. Sign in before then to cancel and keep
        everything.
      </AppText>
      <DescriptionList title="What goes" items={DELETED_DATA} iconColor={colors.danger} />
      <Notice
        icon="card-outline"
        tone="warning"
        title="Cancel a subscription separately"
        message="Deleting your account doesn't stop payments. Cancel in the App Store or Google Play."
      />
      <FailureNotice title="Couldn't delete your account" action={requestDeletion} />
      <Button
        label="Delete my account"
        variant="danger"
        busy={requestDeletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </Screen>
  );
}
