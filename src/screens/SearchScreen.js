import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProjectStatusGate } from '../components/Project/ProjectStatusGate';
import { ConnectionRow } from '../components/Project/ConnectionBanner';
import { SearchResults } from '../components/Search/SearchResults';
import { IconButton, Screen, TextField } from '../components/ui';
import { spacing } from '../theme';

export function SearchScreen({ navigation }) {
  const { t } = useTranslation('search');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('common:back')}
          onPress={() => navigation.goBack()}
        />
        <TextField
          role="searchbox"
          label={t('field')}
          isLabelHidden
          placeholder={t('placeholder')}
          value={query}
          onChangeText={setQuery}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.field}
        />
        {query !== '' && <IconButton icon="x" label={t('clear')} onPress={() => setQuery('')} />}
      </View>
      <ConnectionRow />
      <ProjectStatusGate>
        <SearchResults query={deferredQuery} />
      </ProjectStatusGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  field: { flex: 1 },
});
