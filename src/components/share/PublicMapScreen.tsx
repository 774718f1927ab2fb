import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/src/components/EmptyState';
import { LoadingState } from '@/src/components/LoadingState';
import { LogoMark } from '@/src/components/LogoMark';
import { Screen } from '@/src/components/Screen';
import { usePublicMap } from '@/src/lib/sharing/usePublicMap';

import { PublicMapViewer } from './PublicMapViewer';

const LOGO = <LogoMark size={56} />;

function openApp(): void {
  router.dismissTo('/');
}

function PublicMapContent({ slug }: { slug: string }): ReactElement {
  const state = usePublicMap(slug);
  if (state.phase === 'ready') return <PublicMapViewer map={state.map} onOpenApp={openApp} />;
  return (
    <Screen kind="plain">
      {state.phase === 'loading' && <LoadingState message="Opening the map" />}
      {state.phase === 'unavailable' && (
        <EmptyState
          illustration={LOGO}
          headline="Map not available"
          accentSuffix="not available"
          message="This map is no longer published, or the link is incomplete. Ask the person who sent it for a new link."
          action={{ label: 'Open Offshoot', onPress: openApp }}
        />
      )}
      {state.phase === 'failed' && (
        <EmptyState
          illustration={LOGO}
          headline={"Couldn't open\nthis map"}
          accentSuffix="this map"
          message={state.message}
          action={{ label: 'Try again', onPress: state.retry }}
        />
      )}
    </Screen>
  );
}

export function PublicMapScreen(): ReactElement {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  // The app's query client belongs to an account, and a visitor may have none.
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <PublicMapContent key={slug} slug={slug} />
    </QueryClientProvider>
  );
}
