import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';

/** The header button that opens Search. */
export const SearchButton = memo(function SearchButton() {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  return (
    <IconButton icon="search" label={t('title')} onPress={() => navigation.navigate('Search')} />
  );
});
