import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineHint } from '../components/Form/OfflineHint';
import { useFinishForm } from '../components/Form/useFinishForm';
import { StackScreen } from '../components/Settings/StackScreen';
import { TimeZoneList } from '../components/Settings/TimeZoneList';
import { TextField } from '../components/ui';
import { describeTimeZone } from '../domain/timeZones';
import { useProjectSettings } from '../hooks/useProjectSettings';
import { useRunWithToast } from '../hooks/useRunWithToast';
import { useIsOnline } from '../hooks/useSyncState';
import { spacing } from '../theme';

export function TimeZoneScreen({ route }) {
  const { t } = useTranslation('settings', { keyPrefix: 'timeZone' });
  const { project } = route.params;
  const { updateProject } = useProjectSettings(project);
  const finishForm = useFinishForm();
  const runWithToast = useRunWithToast();
  const isOnline = useIsOnline();
  const [query, setQuery] = useState('');
  const [savingId, setSavingId] = useState(null);

  async function saveTimeZone(timeZone) {
    if (savingId) return;
    setSavingId(timeZone);
    await updateProject({ timeZone }).finally(() => setSavingId(null));
    finishForm(t('saved', { city: describeTimeZone(timeZone).city }));
  }

  return (
    <StackScreen title={t('title')} subtitle={project.name}>
      <View style={styles.search}>
        <TextField
          isLabelHidden
          label={t('search')}
          placeholder={t('placeholder')}
          hint={t('hint')}
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
        <OfflineHint />
      </View>
      <TimeZoneList
        query={query}
        selectedId={project.timeZone}
        savingId={savingId}
        isDisabled={!isOnline}
        onSelect={(timeZone) => runWithToast(() => saveTimeZone(timeZone))}
        onClearQuery={() => setQuery('')}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
});
