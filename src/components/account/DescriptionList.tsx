import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile, ListRow } from '../ListRow';
import { Section } from '../Section';

export interface DescriptionItem {
  icon: IconName;
  title: string;
  description: string;
}

interface DescriptionListProps {
  title: string;
  items: DescriptionItem[];
  iconColor: string;
}

/** A titled card of read-only rows. Descriptions are never truncated, unlike a row's caption. */
export function DescriptionList({ title, items, iconColor }: DescriptionListProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {items.map((item) => (
          <ListRow
            key={item.title}
            title={item.title}
            leading={<IconTile icon={item.icon} color={iconColor} />}
          >
            <AppText variant="caption" tone="secondary">
              {item.description}
            </AppText>
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}
