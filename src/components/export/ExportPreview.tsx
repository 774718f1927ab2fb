import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/tokens';
import type { ExportPreviewContent } from '@/src/lib/export/exportTypes';
import type { ExportState } from '@/src/lib/export/useExport';

import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { RetryButton } from '../RetryButton';

const PREVIEW_INDENT = '    ';

function PreviewContent({
  preview,
  background,
}: {
  preview: ExportPreviewContent;
  background: string;
}): ReactElement {
  if (preview.kind === 'picture') {
    return (
      <Image
        source={{ uri: preview.uri }}
        accessible
        accessibilityLabel="Preview of the picture"
        contentFit="contain"
        cachePolicy="none"
        style={[StyleSheet.absoluteFill, { backgroundColor: background }]}
      />
    );
  }
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.scrollContent}
    >
      {preview.kind === 'text' ? (
        <AppText variant="caption">{preview.text.replaceAll('\t', PREVIEW_INDENT)}</AppText>
      ) : (
        preview.pages.map(({ uri, aspectRatio }, index) => (
          <Image
            key={index}
            source={{ uri }}
            accessible
            accessibilityLabel={`Preview of page ${index + 1}`}
            cachePolicy="none"
            style={[styles.page, { aspectRatio }]}
          />
        ))
      )}
    </ScrollView>
  );
}

interface ExportPreviewProps {
  state: ExportState;
  /** The map theme's background. */
  background: string;
  onRetry: () => void;
}

export function ExportPreview({ state, background, onRetry }: ExportPreviewProps): ReactElement {
  return (
    <View style={styles.frame}>
      {state.phase === 'ready' && <PreviewContent preview={state.result.preview} background={background} />}
      {state.phase === 'running' && (
        <View style={styles.progress}>
          <AppText variant="label" tone="secondary" style={styles.progressLabel}>
            Preparing your export…
          </AppText>
          <ProgressBar label="Export progress" fraction={state.fraction} />
        </View>
      )}
      {state.phase === 'loadingMap' && (
        <Notice
          icon="cloud-download-outline"
          title="This map is still loading"
          message="Your export starts as soon as every topic is here."
        />
      )}
      {state.phase === 'refused' && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          title="Too large for this format"
          message={state.message}
        />
      )}
      {state.phase === 'failed' && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          title="Couldn't export this map"
          message="Try again, or choose another format."
          action={<RetryButton onPress={onRetry} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 180,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.largeCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  scrollContent: { gap: spacing.md, padding: spacing.lg },
  page: { width: '100%', borderRadius: spacing.xs, borderWidth: 1, borderColor: colors.borderEmphasis },
  progress: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  progressLabel: { textAlign: 'center' },
});
