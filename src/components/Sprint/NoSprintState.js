import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

/** The empty state of a project without sprints. */
export function NoSprintState() {
  const { t } = useTranslation('sprint');
  const navigation = useNavigation();
  return (
    <EmptyState
      isScrollable
      icon="columns"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('newSprint'),
        icon: 'plus',
        onPress: () => navigation.navigate('SprintForm'),
      }}
    />
  );
}
