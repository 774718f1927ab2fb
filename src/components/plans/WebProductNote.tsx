import type { ReactElement } from 'react';

import { useServices } from '@/src/lib/services/services';
import { openLink } from '@/src/lib/topic/openLink';

import { IconButton } from '../IconButton';
import { Notice } from '../Notice';

export function WebProductNote(): ReactElement {
  const { fullProductUrl } = useServices().config;
  return (
    <Notice
      icon="desktop-outline"
      title="Some features exist only on the full web product"
      message="Your account and your plan work in both, at no extra cost."
      action={
        fullProductUrl ? (
          <IconButton
            icon="open-outline"
            iconSize={20}
            label="Open the full web product"
            onPress={() => openLink(fullProductUrl)}
          />
        ) : null
      }
    />
  );
}
