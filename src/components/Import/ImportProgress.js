import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { sizes, spacing, useTheme } from '../../theme';
import { EmptyState, ProgressBar, Text, useAnnouncement } from '../ui';

/**
 * Shows the upload as a bar. The server's work on the file has no known length, and gets a spinner.
 * @param {{phase: 'checking' | 'importing', fileName: string, uploadRatio: number,
 *   children?: import('react').ReactNode}} props
 */
export function ImportProgress({ phase, fileName, uploadRatio, children }) {
  const { t } = useTranslation('import', { keyPrefix: 'progress' });
  const { colors } = useTheme();
  const isUploading = uploadRatio < 1;
  const title = t(isUploading ? 'uploading' : phase);
  useAnnouncement(title);
  return (
    <EmptyState isScrollable icon="file-text" title={title} message={fileName}>
      <View style={styles.indicator}>
        {isUploading ? (
          <ProgressBar ratio={uploadRatio} label={title} barColor={colors.primary} />
        ) : (
          <ActivityIndicator aria-label={title} color={colors.accent} />
        )}
      </View>
      <Text variant="metadata" color="secondaryText" style={styles.hint}>
        {t(`${phase}Hint`)}
      </Text>
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 240, height: sizes.pill, justifyContent: 'center', marginTop: spacing.xs },
  hint: { textAlign: 'center' },
});
