import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen kind="plain">
      <EmptyState
        headline="This page doesn't exist"
        accentSuffix="doesn't exist"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to My Maps', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
