import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';

import { addBackListener } from './backButton';

/**
 * Handles Android's back button, or Escape in a browser. The handler that was mounted last takes the event,
 * unless another screen covers its own.
 */
export function useBackHandler(onBack: () => void): void {
  // Undefined outside a navigator.
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent((): boolean => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => addBackListener(() => handleBack()), []);
}
