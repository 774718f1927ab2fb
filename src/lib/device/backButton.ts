import { BackHandler } from 'react-native';

/** Listeners run from the newest to the oldest, until one returns true. */
export function addBackListener(listener: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}
