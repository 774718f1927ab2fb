import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { playHaptic } from '@/src/lib/device/haptics';
import { checkPasskeySupport, createPasskey, PASSKEY_PLATFORM } from '@/src/lib/device/passkeys';
import { callFunction } from '@/src/lib/firebase/callFunction';
import {
  finishPasskeyRegistrationEndpoint,
  listPasskeysEndpoint,
  removePasskeyEndpoint,
  startPasskeyRegistrationEndpoint,
  type PasskeySummary,
} from '@/src/lib/model/api/account';
import { showToast } from '@/src/lib/overlays/toasts';
import { useServices } from '@/src/lib/services/services';

import { useAccountAction, type AccountAction } from './useAccountAction';

const PASSKEYS_QUERY_KEY = ['passkeys'];

/** False until the check has succeeded. The check loads the passkey module, and waits for `isEnabled`. */
export function useIsPasskeySupported(isEnabled = true): boolean {
  const { webUrl } = useServices().config;
  const { data } = useQuery({
    queryKey: ['passkeySupport', webUrl],
    queryFn: () => checkPasskeySupport(webUrl),
    enabled: isEnabled,
    networkMode: 'always',
    staleTime: Infinity,
  });
  return data === true;
}

export function usePasskeys(): UseQueryResult<PasskeySummary[]> {
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: () => callFunction(listPasskeysEndpoint, {}),
    networkMode: 'offlineFirst',
    retry: false,
    meta: { persist: true },
  });
}

/** Cancelling the system's prompt is not a failure, and does not call `onAdded`. */
export function useAddPasskey(onAdded?: () => void): AccountAction {
  const client = useQueryClient();
  return useAccountAction(async () => {
    const options = await callFunction(startPasskeyRegistrationEndpoint, {});
    const attestation = await createPasskey(options);
    if (!attestation) return;
    const { challenge } = options;
    await callFunction(finishPasskeyRegistrationEndpoint, {
      challenge,
      attestation,
      platform: PASSKEY_PLATFORM,
    });
    await client.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
    playHaptic('success');
    showToast('Passkey added', { tone: 'success' });
    onAdded?.();
  });
}

export function useRemovePasskey(): AccountAction<string> {
  const client = useQueryClient();
  return useAccountAction(async (id: string) => {
    await callFunction(removePasskeyEndpoint, { id });
    await client.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
    showToast('Passkey removed');
  });
}
