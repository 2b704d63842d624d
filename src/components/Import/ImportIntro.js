import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { SectionHeading } from '../Settings/SectionHeading';
import { Card, Columns, Text, usePageStyle } from '../ui';
import { ImportBanner } from './ImportBanner';
import { InfoRow } from './InfoRow';

const SOURCES = [
  { source: 'jira', icon: 'trello', tone: 'blue' },
  { source: 'linear', icon: 'layers', tone: 'neutral' },
  { source: 'spreadsheet', icon: 'grid', tone: 'green' },
  { source: 'furlong', icon: 'align-left', tone: 'amber' },
];

/** Says which files an import reads, and how to get them. */
export function ImportIntro() {
  const { t } = useTranslation('import');
  const pageStyle = usePageStyle();
  return (
    <ScrollView contentContainerStyle={pageStyle}>
      <ImportBanner icon="download" title={t('intro.title')} message={t('intro.message')} />
      <SectionHeading title={t('intro.heading')} />
      <Columns>
        {SOURCES.map(({ source, ...appearance }) => (
          <Card key={source} style={styles.source}>
            <InfoRow title={t(`source.${source}`)} message={t(`intro.${source}`)} {...appearance} />
          </Card>
        ))}
      </Columns>
      <Text variant="metadata" color="secondaryText" style={styles.limits}>
        {t('intro.limits')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1, padding: 0 },
  limits: { marginTop: spacing.xs, textAlign: 'center' },
});
