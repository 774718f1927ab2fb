import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEGAL_DOCUMENTS, type LegalDocumentName } from '@/constants/legalDocuments';
import { spacing } from '@/constants/tokens';

import { AppText } from '../AppText';
import { Screen } from '../Screen';
import { Segments } from '../Segments';

const DOCUMENT_OPTIONS = [
  { value: 'terms', label: 'Terms' },
  { value: 'privacy', label: 'Privacy' },
] as const;

function LegalScreen({ initialDocumentName }: { initialDocumentName: LegalDocumentName }): ReactElement {
  const [documentName, setDocumentName] = useState(initialDocumentName);
  const { summary, sections } = LEGAL_DOCUMENTS[documentName];
  return (
    <Screen kind="stack" title="Terms and privacy">
      <View style={styles.segments}>
        <Segments options={DOCUMENT_OPTIONS} value={documentName} onChange={setDocumentName} />
      </View>
      <AppText>{summary}</AppText>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="section" role="heading">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} tone="secondary">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalScreen initialDocumentName="terms" />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen initialDocumentName="privacy" />;
}

const styles = StyleSheet.create({
  segments: { alignSelf: 'flex-start', minWidth: 150 },
  section: { gap: spacing.sm },
});
