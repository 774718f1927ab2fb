import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';

const MESSAGES = {
  unavailable: {
    headline: "This map isn't on your phone yet",
    accentSuffix: 'yet',
    message: "It opens by itself when you're back online. After that it works offline too.",
  },
  denied: {
    headline: 'Map not available',
    accentSuffix: 'not available',
    message: "It was deleted, or it isn't shared with this account. Ask its owner for an invitation.",
  },
};

interface EditorPlaceholderProps {
  phase: 'loading' | keyof typeof MESSAGES;
  title?: string;
}

export function EditorPlaceholder({ phase, title }: EditorPlaceholderProps): ReactElement {
  return (
    <Screen kind="stack" title={title} scrollable={phase !== 'loading'}>
      {phase === 'loading' ? (
        <LoadingState message="Opening your map" />
      ) : (
        <EmptyState
          {...MESSAGES[phase]}
          action={{ label: 'Go to My Maps', onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}
