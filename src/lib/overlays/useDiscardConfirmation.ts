import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { confirmAction } from './dialogs';

/** While `hasUnsavedText` is true, leaving the screen by any means needs a confirmation. */
export function useDiscardConfirmation(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Discard what you typed?',
      message: "It hasn't been sent, and won't be kept.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
