import { useIsRestoring } from '@tanstack/react-query';
import { router, useFocusEffect, useGlobalSearchParams, useSegments } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';

import { useSession } from '@/src/lib/account/session';
import { updateSignInProgress, useSignInProgress } from '@/src/lib/account/signInProgress';

import { AccountGate } from './AccountGate';
import { HideSplashScreen } from './HideSplashScreen';

/** Every other route of the root stack needs an account. */
const PUBLIC_ROUTE_PATTERN = /^(\(auth\)|legal|p)(\/|$)/;
const START_PATHNAME = '/(tabs)';

function SignInRedirect(): null {
  const pathname = `/${useSegments().join('/')}`;
  const params = useGlobalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (pathname !== START_PATHNAME) updateSignInProgress({ linkTarget: { pathname, params } });
      router.replace(useSignInProgress.getState().codeRequest ? '/code' : '/welcome');
    }, [pathname, params]),
  );
  return null;
}

export function RouteGate({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactElement | null {
  const isSignedIn = useSession(({ userId }) => Boolean(userId));
  const isCacheRestoring = useIsRestoring();
  if (PUBLIC_ROUTE_PATTERN.test(routeName)) return <HideSplashScreen>{children}</HideSplashScreen>;
  if (!isSignedIn) return <SignInRedirect />;
  if (isCacheRestoring) return null;
  return (
    <HideSplashScreen>
      <AccountGate>{children}</AccountGate>
    </HideSplashScreen>
  );
}
