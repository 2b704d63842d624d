import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findAddableItems } from '../../domain/releases';
import { useProjectActions } from '../../hooks/useProjectActions';
import {
  useItemKey,
  useItems,
  useProject,
  useRelease,
  useReleases,
} from '../../hooks/useProjectData';
import { sizes, spacing } from '../../theme';
import { TYPE_APPEARANCE } from '../Item/itemAppearance';
import { ToneTile } from '../Item/ToneTile';
import { useSheetRecord } from '../Timebox/useSheetRecord';
import { Button, Icon, OptionRow, SheetContent, Text, TextField, useOverlay } from '../ui';

const MAX_RESULT_COUNT = 20;

function ItemOption({ item, isAdded, onPress }) {
  const { t } = useTranslation();
  const details = [useItemKey(item), t(`status.${item.status}`), useRelease(item.releaseId)?.name];
  return (
    <OptionRow
      title={item.title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<ToneTile {...TYPE_APPEARANCE[item.type]} />}
      trailing={!isAdded && <Icon name="plus" color="secondaryText" />}
      isSelected={isAdded}
      onPress={onPress}
    />
  );
}

/**
 * Adds an existing story or issue to the release on each tap. A second tap takes it back.
 * @param {{releaseId: string}} props
 */
export function AddItemsSheet({ releaseId }) {
  const { t } = useTranslation('release');
  const { closeSheet } = useOverlay();
  const { updateItem } = useProjectActions();
  const release = useSheetRecord(useRelease(releaseId));
  const releases = useReleases();
  const projectKey = useProject()?.key;
  const [query, setQuery] = useState('');
  // The earlier release of each item that was tapped here. These items stay in the list.
  const [previousReleaseIds, setPreviousReleaseIds] = useState({});

  const isInRelease = (item) => item.releaseId === releaseId;
  const items = useItems().filter((item) => !isInRelease(item) || item.id in previousReleaseIds);
  const matches = findAddableItems({ items, releases, projectKey, query });
  const hiddenCount = matches.length - MAX_RESULT_COUNT;
  const addedCount = items.filter(isInRelease).length;

  function toggleItem(item) {
    if (isInRelease(item)) {
      const previous = releases.find(({ id }) => id === previousReleaseIds[item.id]);
      updateItem(item.id, { releaseId: previous?.state === 'open' ? previous.id : null });
    } else {
      setPreviousReleaseIds((current) => ({ ...current, [item.id]: item.releaseId }));
      updateItem(item.id, { releaseId });
    }
  }

  return (
    <SheetContent
      title={t('add.title', { name: release.name })}
      subtitle={addedCount > 0 ? t('add.addedCount', { count: addedCount }) : t('add.prompt')}
      toolbar={
        <View style={styles.searchRow}>
          <TextField
            isInSheet
            isLabelHidden
            label={t('add.search')}
            placeholder={t('add.search')}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            returnKeyType="search"
            style={styles.search}
          />
          <Button isCompact label={t('common:done')} onPress={closeSheet} style={styles.done} />
        </View>
      }>
      {matches.slice(0, MAX_RESULT_COUNT).map((item) => (
        <ItemOption
          key={item.id}
          item={item}
          isAdded={isInRelease(item)}
          onPress={() => toggleItem(item)}
        />
      ))}
      {hiddenCount > 0 && (
        <Text color="secondaryText">{t('add.more', { count: hiddenCount })}</Text>
      )}
      {matches.length === 0 && (
        <Text color="secondaryText">{t(query.trim() ? 'add.noMatch' : 'add.none')}</Text>
      )}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  search: { flex: 1 },
  done: { minHeight: sizes.control },
});
