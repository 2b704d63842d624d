import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsAdmin } from '../../hooks/useProjectData';
import { Button } from '../ui';

/** Opens Import from the empty Backlog. Only admins see it. */
export function ImportLink() {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  if (!useIsAdmin()) return null;
  return (
    <Button
      variant="link"
      icon="download"
      label={t('backlogAction')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
