import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../Settings/SettingsRow';

/** The settings row that opens Import. */
export function ImportProjectRow() {
  const { t } = useTranslation('import', { keyPrefix: 'row' });
  const navigation = useNavigation();
  return (
    <SettingsRow
      needsConnection
      icon="download"
      title={t('title')}
      subtitle={t('subtitle')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
