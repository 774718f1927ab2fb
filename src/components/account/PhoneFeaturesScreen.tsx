import type { ReactElement } from 'react';

import { colors } from '@/constants/tokens';

import { WebProductNote } from '../plans/WebProductNote';
import { Screen } from '../Screen';
import { DescriptionList, type DescriptionItem } from './DescriptionList';

const FEATURES: DescriptionItem[] = [
  {
    icon: 'git-network-outline',
    title: 'Build maps',
    description: 'Type, drag, connect and style topics, on the canvas or as an outline.',
  },
  {
    icon: 'attach-outline',
    title: 'Attach things',
    description: 'Add notes, links, tasks and files to any topic.',
  },
  {
    icon: 'people-outline',
    title: 'Work together',
    description: 'Edit live with your team, or publish a read-only link.',
  },
  {
    icon: 'play-outline',
    title: 'Present',
    description: 'Turn any map into slides, in the order you choose.',
  },
  {
    icon: 'swap-vertical-outline',
    title: 'Import and export',
    description: 'Bring maps from other apps. Export needs the trial or a paid plan.',
  },
  {
    icon: 'cloud-offline-outline',
    title: 'Work offline',
    description: 'Changes wait on your phone and sync when you reconnect.',
  },
];

const COMPATIBILITY: DescriptionItem[] = [
  {
    icon: 'shield-checkmark-outline',
    title: 'Your maps are safe here',
    description:
      "Whatever this app can't show is kept when you edit. A theme, shape or icon it doesn't know is drawn as the default and left unchanged.",
  },
];

export function PhoneFeaturesScreen(): ReactElement {
  return (
    <Screen kind="stack" title="On your phone">
      <DescriptionList title="What this app does" items={FEATURES} iconColor={colors.accent} />
      <DescriptionList title="Maps from the web" items={COMPATIBILITY} iconColor={colors.info} />
      <WebProductNote />
    </Screen>
  );
}
