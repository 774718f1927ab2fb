import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServerMaps } from '@/src/lib/maps/useMaps';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { LogoMark } from '../LogoMark';
import { SkeletonRows } from '../SkeletonRows';

/** What My Maps shows while it has no maps: loading, unreachable or empty. */
export function MapListPlaceholder({ onCreate }: { onCreate: () => void }): ReactElement {
  const { data, status } = useServerMaps();
  if (data) {
    return (
      <EmptyState
        illustration={<LogoMark size={56} />}
        headline="No maps yet"
        accentSuffix="yet"
        message="Start with one idea and let it branch out."
        action={{ label: 'Create', onPress: onCreate }}
      >
        <Button
          label="Import"
          icon="download-outline"
          variant="link"
          size="compact"
          onPress={() => router.navigate('/import')}
        />
      </EmptyState>
    );
  }
  if (status === 'connecting') return <SkeletonRows label="Loading your maps" />;
  return (
    <EmptyState
      headline="Can't load your maps"
      accentSuffix="your maps"
      message="They'll appear as soon as you're connected. You can start a new one in the meantime."
      action={{ label: 'Create', onPress: onCreate }}
    />
  );
}
