import { useMutation } from '@tanstack/react-query';

import { showCallError } from '@/src/lib/callErrors';
import { playHaptic } from '@/src/lib/device/haptics';
import { callFunction } from '@/src/lib/firebase/callFunction';
import { startTrialEndpoint } from '@/src/lib/model/api/plans';
import { showToast } from '@/src/lib/overlays/toasts';

import { PLAN_REFUSAL_MESSAGES } from './planMessages';

export function useStartTrial(): { startTrial: () => void; isPending: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: () => callFunction(startTrialEndpoint, {}),
    onSuccess() {
      playHaptic('success');
      showToast('Your trial has started.', { tone: 'success' });
    },
    onError: (error) => showCallError(error, PLAN_REFUSAL_MESSAGES),
  });
  return { startTrial: () => mutate(), isPending };
}
