import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';
import type { ImportPreview } from '@/src/lib/import/loadImportPreview';
import { useCreateMap } from '@/src/lib/maps/useCreateMap';
import type { BranchData } from '@/src/lib/model/branchData';
import { formatCount } from '@/src/lib/model/text';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { ScreenFooter } from '../ScreenFooter';
import { ImportSummary } from './ImportSummary';
import { PreviewCanvas } from './PreviewCanvas';

function describeContent({ topics, connections }: BranchData): string {
  const countsByNoun = {
    topic: topics.length,
    note: topics.filter(({ note }) => note).length,
    link: topics.flatMap(({ links = [] }) => links).length,
    task: topics.filter(({ task }) => task).length,
    connection: connections.length,
  };
  return Object.entries(countsByNoun)
    .flatMap(([noun, count]) => (count > 0 ? [formatCount(count, noun)] : []))
    .join(' · ');
}

interface ImportReviewProps {
  fileName: string;
  preview: ImportPreview;
}

/** What the file will become, above the button that creates the map. */
export function ImportReview({ fileName, preview }: ImportReviewProps): ReactElement {
  const { title, content, changes, document } = preview;
  const createMap = useCreateMap();
  const creation = useMutation({ mutationFn: () => createMap({ title, content }) });
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Card>
          <PreviewCanvas document={document} title={title} />
          <ListRow title={title} caption={describeContent(content)}>
            <AppText variant="caption" tone="tertiary" numberOfLines={1} ellipsizeMode="middle">
              From {fileName}
            </AppText>
          </ListRow>
        </Card>
        <ImportSummary changes={changes} />
      </ScrollView>
      <ScreenFooter>
        <Button label="Import map" busy={creation.isPending} onPress={creation.mutate} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.sm },
});
