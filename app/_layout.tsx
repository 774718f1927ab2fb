import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppShell } from '@/src/components/shell/AppShell';

export { CrashScreen as ErrorBoundary } from '@/src/components/shell/CrashScreen';

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
