import { router, useFocusEffect, useGlobalSearchParams, useSegments } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';

import { useSession } from '@/src/lib/account/session';
import { updateSignInProgress, useSignInProgress } from '@/src/lib/account/signInProgress';

import { AccountGate } from './AccountGate';
import { HideSplashScreen } from './HideSplashScreen';

/** Every other route of the root stack needs an account. */
const PUBLIC_ROUTE_PATTERN = /^(\(auth\)|legal|p)(\/|$)/;
/** Never a link target: opening the app from its icon must not replace a stored one. */
const START_PATHNAME = '/(tabs)';

function SignInRedirect(): null {
  const pathname = `/${useSegments().join('/')}`;
  const params = useGlobalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (pathname !== START_PATHNAME) updateSignInProgress({ linkTarget: { pathname, params } });
      if (router.canDismiss()) router.dismissAll();
      router.replace(useSignInProgress.getState().codeRequest ? '/code' : '/welcome');
    }, [pathname, params]),
  );
  return null;
}

export function RouteGate({ routeName, children }: { routeName: string; children: ReactNode }): ReactElement {
  const isSignedIn = useSession(({ userId }) => Boolean(userId));
  if (PUBLIC_ROUTE_PATTERN.test(routeName)) return <HideSplashScreen>{children}</HideSplashScreen>;
  if (!isSignedIn) return <SignInRedirect />;
  return (
    <HideSplashScreen>
      <AccountGate>{children}</AccountGate>
    </HideSplashScreen>
  );
}
