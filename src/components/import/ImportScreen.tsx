import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/tokens';
import { useImportFile } from '@/src/lib/import/useImportFile';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState, Headline } from '../EmptyState';
import { IconTile, ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { ImportIntro } from './ImportIntro';
import { ImportReview } from './ImportReview';

export function ImportScreen(): ReactElement {
  const [state, pickFile] = useImportFile();
  return (
    <Screen
      kind="stack"
      title="Import"
      scrollable={state.step !== 'preview'}
      headerAction={
        state.step === 'preview' && (
          <Button label="Change file" variant="secondary" size="pill" onPress={pickFile} />
        )
      }
    >
      {state.step === 'start' && <ImportIntro onPickFile={pickFile} />}
      {state.step === 'reading' && (
        <EmptyState headline="Reading your map" accentSuffix="your map" message={state.fileName}>
          <ProgressBar {...state.progress} />
          <AppText variant="caption" tone="secondary" aria-live="polite">
            {state.progress.label}
          </AppText>
        </EmptyState>
      )}
      {state.step === 'preview' && <ImportReview fileName={state.fileName} preview={state.preview} />}
      {state.step === 'failed' && (
        <View style={styles.failure}>
          <Headline text="Couldn't import this&nbsp;file" accentSuffix="this file" />
          <AppText role="alert" tone="secondary">
            {state.message}
          </AppText>
          {state.fileName !== undefined && (
            <Card>
              <ListRow
                title={state.fileName}
                caption="No map was created."
                leading={<IconTile icon="alert-circle-outline" color={colors.danger} />}
              />
            </Card>
          )}
          <Button label="Choose another file" onPress={pickFile} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
