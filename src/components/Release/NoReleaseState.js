import { useTranslation } from 'react-i18next';

import { useOpenForm } from '../Timebox/useOpenForm';
import { EmptyState } from '../ui';

/** The empty state of a project without releases. */
export function NoReleaseState() {
  const { t } = useTranslation('release');
  const openForm = useOpenForm('ReleaseForm');
  return (
    <EmptyState
      icon="flag"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('newRelease'), icon: 'plus', onPress: () => openForm() }}
    />
  );
}
