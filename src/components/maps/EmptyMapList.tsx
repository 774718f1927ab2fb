import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsWindowShort } from '@/src/lib/device/windowSize';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { LogoMark } from '../LogoMark';

const EMPTY_TEXTS = {
  headline: 'No maps yet',
  accentSuffix: 'yet',
  message: 'Start with one idea and let it branch out.',
};

const UNREACHABLE_TEXTS = {
  headline: "Can't load your maps",
  accentSuffix: 'your maps',
  message: "They'll appear as soon as you're connected. You can start a new one in the meantime.",
};

interface EmptyMapListProps {
  /** True when this device has never received the list. */
  isUnreachable: boolean;
  onCreate: () => void;
}

export function EmptyMapList({ isUnreachable, onCreate }: EmptyMapListProps): ReactElement {
  const isWindowShort = useIsWindowShort();
  return (
    <EmptyState
      {...(isUnreachable ? UNREACHABLE_TEXTS : EMPTY_TEXTS)}
      illustration={!isWindowShort && <LogoMark size={56} />}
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
