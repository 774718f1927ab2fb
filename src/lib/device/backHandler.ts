import { useEffect, useEffectEvent } from 'react';

import { addBackListener } from './backButton';

/** Handles Android's back button, or Escape in a browser. The handler that was enabled last takes the event. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => (isEnabled ? addBackListener(() => handleBack()) : undefined), [isEnabled]);
}
