import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useSyncState';
import { Text } from '../ui';

/** Says why the button above it is disabled. Renders nothing while online. */
export function OfflineHint() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Text variant="metadata" color="secondaryText" style={styles.hint}>
      {t('needsConnection')}
    </Text>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
