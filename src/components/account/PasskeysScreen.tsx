import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/constants/tokens';
import { getFailureReason } from '@/src/lib/account/failures';
import {
  useAddPasskey,
  useIsPasskeySupported,
  usePasskeys,
  useRemovePasskey,
} from '@/src/lib/account/usePasskeys';
import { MAX_PASSKEY_COUNT, type PasskeyPlatform, type PasskeySummary } from '@/src/lib/model/api/account';
import { confirmAction } from '@/src/lib/overlays/dialogs';

import { AppText } from '../AppText';
import { FailureNotice } from '../auth/FailureNotice';
import { ReauthenticationGate } from '../auth/ReauthenticationGate';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { AddRow, IconTile, ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { SkeletonRows } from '../SkeletonRows';

const DATE_FORMAT = 'd MMM yyyy';
const PLATFORM_LABELS: Record<PasskeyPlatform, string> = {
  ios: 'iPhone or iPad',
  android: 'Android device',
  web: 'Web browser',
};

function PasskeyRow({
  passkey,
  onRemove,
}: {
  passkey: PasskeySummary;
  onRemove: (id: string) => void;
}): ReactElement {
  const title = PLATFORM_LABELS[passkey.platform];
  const lastUse = passkey.lastUsedAt
    ? `Last used ${format(passkey.lastUsedAt, DATE_FORMAT)}`
    : 'Not used yet';

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove this passkey?',
      message: 'It will no longer sign you in. An e-mailed code always works.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) onRemove(passkey.id);
  }

  return (
    <ListRow
      title={title}
      caption={`Added ${format(passkey.createdAt, DATE_FORMAT)}\n${lastUse}`}
      leading={<IconTile icon="finger-print-outline" color={colors.info} />}
      action={
        <IconButton
          icon="trash-outline"
          iconSize={20}
          tone="secondary"
          label={`Remove passkey, ${title}`}
          onPress={() => void confirmRemoval()}
        />
      }
    />
  );
}

export function PasskeysScreen(): ReactElement {
  const { data: passkeys, error, isPending, refetch } = usePasskeys();
  const isSupported = useIsPasskeySupported();
  const addPasskey = useAddPasskey();
  const removePasskey = useRemovePasskey();
  const isBusy = addPasskey.isPending || removePasskey.isPending;
  const loadPasskeys = { failure: error && getFailureReason(error), retry: () => void refetch() };
  return (
    <ReauthenticationGate action={addPasskey}>
      <Screen
        kind="stack"
        title="Passkeys"
        headerAction={isBusy && <ActivityIndicator aria-label="Saving" color={colors.accent} />}
      >
        <AppText tone="secondary">
          A passkey signs you in with your face, fingerprint or screen lock. An e-mailed code always works
          too.
        </AppText>
        {isPending && <SkeletonRows label="Loading your passkeys" rowCount={2} />}
        {passkeys && (isSupported || passkeys.length > 0) && (
          <Card>
            {passkeys.map((passkey) => (
              <PasskeyRow key={passkey.id} passkey={passkey} onRemove={removePasskey.run} />
            ))}
            {isSupported && (
              <AddRow
                label="Add a passkey"
                countLabel={`${passkeys.length} of ${MAX_PASSKEY_COUNT}`}
                onPress={addPasskey.run}
              />
            )}
          </Card>
        )}
        {!isSupported && (
          <Notice
            icon="information-circle-outline"
            title="This device can't use passkeys"
            message="You can add one from another phone or browser."
          />
        )}
        <FailureNotice title="Couldn't load your passkeys" action={loadPasskeys} />
        <FailureNotice title="Couldn't add a passkey" action={addPasskey} />
        <FailureNotice title="Couldn't remove the passkey" action={removePasskey} />
      </Screen>
    </ReauthenticationGate>
  );
}
