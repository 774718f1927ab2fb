import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { RootNavigator } from '@/src/components/auth/RootNavigator';
import { AppShell } from '@/src/components/shell/AppShell';

export { CrashScreen as ErrorBoundary } from '@/src/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <RootNavigator />
    </AppShell>
  );
}
