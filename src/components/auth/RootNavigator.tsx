import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { useSession, watchSession } from '@/src/lib/account/session';
import { restoreSignInProgress } from '@/src/lib/account/signInProgress';
import { connectQueryManagers, createQueryClient } from '@/src/lib/queries/queryClient';

import { AccountScope } from './AccountScope';
import { RouteGate } from './RouteGate';

/** By default, iOS 26 treats a rightward swipe anywhere as "back", which competes with panning the canvas. */
const CANVAS_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

const signedOutQueryClient = createQueryClient();

function RootStack({ isSignedIn }: { isSignedIn: boolean }): ReactElement | null {
  const isCacheRestoring = useIsRestoring();
  if (isCacheRestoring) return null;
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <RouteGate routeName={route.name}>{children}</RouteGate>}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" options={{ animation: 'none' }} />
      </Stack.Protected>
      <Stack.Screen name="map/[id]" options={CANVAS_SCREEN_OPTIONS} />
      <Stack.Screen name="p/[slug]" options={CANVAS_SCREEN_OPTIONS} />
    </Stack>
  );
}

/** Renders nothing, and so leaves the splash screen up, until the session is known. */
export function RootNavigator(): ReactElement | null {
  const userId = useSession((session) => session.userId);
  const [isProgressRestored, setIsProgressRestored] = useState(false);
  useEffect(() => {
    connectQueryManagers();
    void restoreSignInProgress().then(() => setIsProgressRestored(true));
    return watchSession();
  }, []);
  if (userId === undefined || !isProgressRestored) return null;

  if (userId === null)
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        <RootStack isSignedIn={false} />
      </QueryClientProvider>
    );
  return (
    <AccountScope key={userId} userId={userId}>
      <RootStack isSignedIn />
    </AccountScope>
  );
}
