import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { reportError } from '@/src/lib/errorReporting';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { AppShell } from './AppShell';

/** Replaces the root layout, so it supplies the shell's providers and hides the splash screen itself. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    reportError(error);
    SplashScreen.hide();
  }, [error]);
  return (
    <AppShell>
      <Screen kind="plain">
        <EmptyState
          headline="Something went wrong"
          accentSuffix="wrong"
          message="Your maps and unsent changes are safe on this device. Try again to pick up where you were."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </Screen>
    </AppShell>
  );
}
