import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile, ListRow } from '../ListRow';
import { Section } from '../Section';

export interface Fact {
  icon: IconName;
  title: string;
  description: string;
}

interface FactListProps {
  title: string;
  facts: Fact[];
  iconColor: string;
}

/** A titled card of read-only rows. Descriptions are never truncated, unlike a row's caption. */
export function FactList({ title, facts, iconColor }: FactListProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {facts.map((fact) => (
          <ListRow
            key={fact.title}
            title={fact.title}
            leading={<IconTile icon={fact.icon} color={iconColor} />}
          >
            <AppText variant="caption" tone="secondary">
              {fact.description}
            </AppText>
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}
