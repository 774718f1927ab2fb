import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { navigateBack } from '@/src/lib/navigation';

export type UpgradeReason = 'map-limit' | 'export';

interface UpgradeRequest {
  reason: UpgradeReason;
  resolve: (isUpgraded: boolean) => void;
}

let pendingRequest: UpgradeRequest | undefined;

/** Opens Plans, and resolves once it has closed: true when the user is no longer on Basic. */
export function requestUpgrade(reason: UpgradeReason): Promise<boolean> {
  return new Promise((resolve) => {
    pendingRequest?.resolve(false);
    pendingRequest = { reason, resolve };
    router.navigate('/plans');
  });
}

function settleUpgradeRequest(isUpgraded: boolean): void {
  pendingRequest?.resolve(isUpgraded);
  pendingRequest = undefined;
}

/** The Plans screen's side of requestUpgrade. Returns why the screen was opened, and closes it after an upgrade. */
export function useUpgradeRequest(isUpgraded: boolean): UpgradeReason | undefined {
  const [reason] = useState(() => pendingRequest?.reason);
  useFocusEffect(
    useCallback(() => {
      if (reason && isUpgraded) navigateBack();
    }, [reason, isUpgraded]),
  );
  // Settling on unmount lets the caller navigate without racing this screen's own navigation.
  const handleUnmount = useEffectEvent(() => settleUpgradeRequest(isUpgraded));
  useEffect(() => () => handleUnmount(), []);
  return reason;
}
