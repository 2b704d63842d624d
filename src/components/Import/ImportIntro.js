import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { SettingsSection } from '../Settings/SettingsSection';
import { useColumnStyle } from '../Settings/useColumnStyle';
import { Text } from '../ui';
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
  const columnStyle = useColumnStyle();
  return (
    <ScrollView contentContainerStyle={columnStyle}>
      <ImportBanner icon="download" title={t('intro.title')} message={t('intro.message')} />
      <SettingsSection title={t('intro.heading')}>
        {SOURCES.map(({ source, ...appearance }) => (
          <InfoRow
            key={source}
            title={t(`source.${source}`)}
            message={t(`intro.${source}`)}
            {...appearance}
          />
        ))}
      </SettingsSection>
      <Text variant="metadata" color="secondaryText" style={styles.limits}>
        {t('intro.limits')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ limits: { marginTop: spacing.xs, textAlign: 'center' } });
