import type { ReactElement } from 'react';

import { summarizeChanges, type ChangeCounts } from '@/src/lib/model/import/importChanges';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Section } from '../Section';

const GROUPS = [
  { outcome: 'omitted', heading: 'Left out', icon: 'remove-circle-outline', tone: 'warning' },
  { outcome: 'changed', heading: 'Changed', icon: 'swap-horizontal-outline', tone: 'info' },
] as const;

export function ImportSummary({ changes }: { changes: ChangeCounts }): ReactElement {
  const summaries = summarizeChanges(changes);
  if (summaries.length === 0) {
    return (
      <Notice
        icon="checkmark-circle-outline"
        tone="accent"
        title="Everything fits"
        message="Nothing is changed or left out."
      />
    );
  }
  return (
    <>
      {GROUPS.map(({ outcome, heading, icon, tone }) => {
        const rows = summaries.filter((summary) => summary.outcome === outcome);
        return (
          rows.length > 0 && (
            <Section key={outcome} title={heading}>
              <Card>
                {rows.map(({ title, detail }) => (
                  <ListRow
                    key={title}
                    title={title}
                    caption={detail}
                    leading={<Icon name={icon} tone={tone} />}
                  />
                ))}
              </Card>
            </Section>
          )
        );
      })}
    </>
  );
}
