import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { reportError } from '@/src/lib/errorReporting';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportError(error), [error]);
  return (
    <Screen kind="plain">
      <EmptyState
        headline="Something went wrong"
        accentSuffix="wrong"
        message="Your maps and unsent changes are safe on this device. Try again to pick up where you were."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}
