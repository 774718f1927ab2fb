import type { ReactElement } from 'react';

import { palette } from '@/constants/tokens';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Headline } from '../EmptyState';
import { IconTile, ListRow } from '../ListRow';
import { Section } from '../Section';

const FORMATS = [
  { title: 'Xmind', caption: '.xmind, old and new', icon: 'git-network-outline', color: palette[0] },
  { title: 'FreeMind and Freeplane', caption: '.mm', icon: 'git-branch-outline', color: palette[1] },
  { title: 'MindMeister', caption: '.mind', icon: 'bulb-outline', color: palette[2] },
  { title: 'Outlines', caption: '.opml, .md and .txt', icon: 'list-outline', color: palette[3] },
] as const;

export function ImportIntro({ onPickFile }: { onPickFile: () => void }): ReactElement {
  return (
    <>
      <Headline text="Bring your maps with&nbsp;you" accentSuffix="with you" />
      <AppText tone="secondary">
        Topics, notes, links and tasks come along. You see a preview before anything is created.
      </AppText>
      <Button label="Choose a file" icon="folder-open-outline" onPress={onPickFile} />
      <Section title="Works with">
        <Card>
          {FORMATS.map(({ title, caption, icon, color }) => (
            <ListRow
              key={title}
              title={title}
              caption={caption}
              leading={<IconTile icon={icon} color={color} />}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
