import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/tokens';
import type { ImportPreview } from '@/src/lib/import/loadImportPreview';
import { useCreateMap } from '@/src/lib/maps/useCreateMap';
import type { BranchData } from '@/src/lib/model/branchData';
import { DEFAULT_THEME_ID } from '@/src/lib/model/mapInfo';
import { formatCount } from '@/src/lib/model/text';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { MapCanvas } from '../canvas/MapCanvas';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { ImportSummary } from './ImportSummary';

const NO_INSETS = { top: 0, bottom: 0 };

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
  const safeArea = useSafeAreaInsets();
  const createMap = useCreateMap();
  const creation = useMutation({ mutationFn: () => createMap({ title, content }) });
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Card>
          <View accessible role="img" aria-label={`Preview of ${title}`} style={styles.preview}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
              <MapCanvas
                document={document}
                themeId={DEFAULT_THEME_ID}
                insets={NO_INSETS}
                isInteractive={false}
              />
            </View>
          </View>
          <ListRow title={title} caption={describeContent(content)}>
            <AppText variant="caption" tone="tertiary" numberOfLines={1} ellipsizeMode="middle">
              From {fileName}
            </AppText>
          </ListRow>
        </Card>
        <ImportSummary changes={changes} />
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: safeArea.bottom + spacing.md }]}>
        <Button label="Import map" busy={creation.isPending} onPress={creation.mutate} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.sm },
  preview: { height: 240, pointerEvents: 'none' },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});
