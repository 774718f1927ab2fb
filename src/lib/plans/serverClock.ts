import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { callFunction } from '@/src/lib/firebase/callFunction';
import { getServerTimeEndpoint } from '@/src/lib/model/api/plans';
import { estimateServerTime, type ClockSample } from '@/src/lib/model/serverTime';

const TICK_INTERVAL_MS = 1_000;

const clockSampleQuery = queryOptions({
  queryKey: ['clockSample'],
  queryFn: async (): Promise<ClockSample> => {
    const { serverTime } = await callFunction(getServerTimeEndpoint, {});
    return { serverTime, deviceTime: Date.now() };
  },
  meta: { persist: true },
  // "always", because staleness is measured on the device's clock, which can have been changed.
  refetchOnMount: 'always',
  refetchOnWindowFocus: 'always',
  refetchOnReconnect: 'always',
});

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Samples the server's clock when `subscribed` turns true, on foreground and on reconnect. */
export function useServerClockSync(subscribed = true): { isFetched: boolean } {
  const { isFetched } = useQuery({ ...clockSampleQuery, subscribed });
  return { isFetched };
}

export function readServerTime(client: QueryClient): number {
  return estimateServerTime(client.getQueryData(clockSampleQuery.queryKey), Date.now());
}

/** A value derived from the server's current time. The caller renders again only when it changes. */
export function useServerTimeValue<Value extends string | number | undefined>(
  selectValue: (now: number) => Value,
): Value {
  const { data: sample } = useQuery({ ...clockSampleQuery, enabled: false });
  return useSyncExternalStore(subscribeToTicks, () => selectValue(estimateServerTime(sample, Date.now())));
}

/** The server's time, rounded up to a minute so that it never precedes an event that has happened. */
export function useServerMinute(): number {
  return useServerTimeValue((now) => Math.ceil(now / millisecondsInMinute) * millisecondsInMinute);
}
