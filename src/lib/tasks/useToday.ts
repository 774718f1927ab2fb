import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { subscribeToForeground } from '@/src/lib/device/appState';
import { toCalendarDate } from '@/src/lib/model/dueDates';

/** Notifies at the start of every minute, which covers midnight and a change of clock or time zone. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      millisecondsInMinute - (Date.now() % millisecondsInMinute),
    );
  }
  scheduleTick();
  // Timers are suspended in the background.
  const unsubscribeFromForeground = subscribeToForeground(listener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromForeground();
  };
}

function getToday(): string {
  return toCalendarDate(new Date());
}

/** The device's calendar date, "YYYY-MM-DD". Re-renders at local midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
