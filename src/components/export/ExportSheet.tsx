import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getMapTheme } from '@/constants/mapThemes';
import { spacing } from '@/constants/tokens';
import { useThemeId } from '@/src/lib/editor/editorContext';
import { EXPORT_FORMATS, type ExportFormat } from '@/src/lib/export/exportFormats';
import type { ExportOptions } from '@/src/lib/export/exportTypes';
import { useCaptureRequest } from '@/src/lib/export/useCaptureRequest';
import { useExport } from '@/src/lib/export/useExport';
import { runFileAction } from '@/src/lib/files/fileActions';
import { formatFileSize } from '@/src/lib/model/fileSize';
import { formatCount } from '@/src/lib/model/text';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { Notice } from '../Notice';
import { RetryButton } from '../RetryButton';
import { Sheet } from '../Sheet';
import { CaptureStage } from './CaptureStage';
import { ExportOptionsForm } from './ExportOptionsForm';
import { ExportPreview } from './ExportPreview';

const FORMATS = Object.keys(EXPORT_FORMATS) as ExportFormat[];
const DEFAULT_OPTIONS: ExportOptions = {
  format: 'png',
  unfoldsBranches: true,
  pdfGrouping: 'branch',
  pdfIncludesNotes: false,
};

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const themeId = useThemeId();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { request, captureDrawing } = useCaptureRequest();
  const state = useExport(options, captureDrawing);
  const output = state.phase === 'ready' ? state : undefined;
  const warning = output?.result.warning;
  const changeOptions = (changes: Partial<ExportOptions>): void => setOptions({ ...options, ...changes });
  const restartExport = (): void => changeOptions({});

  return (
    <>
      {request && <CaptureStage key={request.id} request={request} themeId={themeId} />}
      <Sheet title="Export" size="full" onClose={onClose}>
        <ScrollView contentContainerStyle={styles.content}>
          <View role="radiogroup" aria-label="Format" style={styles.formats}>
            <ChipRow>
              {FORMATS.map((format) => (
                <Chip
                  key={format}
                  label={EXPORT_FORMATS[format].label}
                  icon={EXPORT_FORMATS[format].icon}
                  selected={format === options.format}
                  onPress={() => changeOptions({ format })}
                />
              ))}
            </ChipRow>
            <AppText variant="caption" tone="secondary">
              {EXPORT_FORMATS[options.format].description}
            </AppText>
          </View>
          {warning?.kind === 'illegible' && (
            <Notice
              icon="warning-outline"
              tone="warning"
              title="Too small to read"
              message="This map had to shrink to fit one picture."
              action={
                <Button
                  label="Use PDF"
                  variant="outline"
                  size="pill"
                  onPress={() => changeOptions({ format: 'pdf' })}
                />
              }
            />
          )}
          {warning?.kind === 'missingFiles' && (
            <Notice
              icon="warning-outline"
              tone="warning"
              title={`${formatCount(warning.count, 'file')} couldn't be downloaded`}
              message="The ZIP lists what's missing."
              action={<RetryButton onPress={restartExport} />}
            />
          )}
          <ExportPreview state={state} background={getMapTheme(themeId).background} onRetry={restartExport} />
          <ExportOptionsForm options={options} onChange={changeOptions} />
        </ScrollView>
        <View style={styles.footer}>
          <AppText variant="caption" tone="secondary" aria-live="polite" style={styles.summary}>
            {output ? `${output.result.summary} · ${formatFileSize(output.file.bytes.length)}` : ' '}
          </AppText>
          <View style={styles.buttons}>
            <Button
              label="Save"
              icon="download-outline"
              variant="secondary"
              size="compact"
              disabled={!output}
              onPress={() => output && runFileAction('save', output.file)}
              style={styles.button}
            />
            <Button
              label="Share"
              icon="share-outline"
              size="compact"
              disabled={!output}
              onPress={() => output && runFileAction('share', output.file)}
              style={styles.button}
            />
          </View>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  formats: { gap: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  summary: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
