import { create } from 'zustand';

const useSheetStore = create(() => ({ openCount: 0 }));

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useSheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}

export function useIsSheetOpen(): boolean {
  return useSheetStore(({ openCount }) => openCount > 0);
}
