import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { findTimeZones, formatTimeInZone } from '../../domain/timeZones';
import { useDevice } from '../../hooks/useDevice';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../theme';
import { CardList, EmptyState, OptionRow, Text, useKeyboardHeight } from '../ui';

/**
 * The zones that match `query`, starting with the selected one and the device's.
 * @param {object} props
 * @param {string} props.query
 * @param {string} props.selectedId
 * @param {string | null} props.savingId Shows a spinner on this zone.
 * @param {boolean} props.isDisabled
 * @param {(id: string) => void} props.onSelect
 * @param {() => void} props.onClearQuery
 */
export function TimeZoneList({ query, selectedId, savingId, isDisabled, onSelect, onClearQuery }) {
  const { t } = useTranslation('settings', { keyPrefix: 'timeZone' });
  const { colors } = useTheme();
  const now = useNow();
  const keyboardHeight = useKeyboardHeight();
  const deviceZoneId = useDevice().getTimeZone();
  const zones = useMemo(
    () => findTimeZones(query, [selectedId, deviceZoneId]),
    [query, selectedId, deviceZoneId]
  );

  const renderZone = ({ item: { id, city, region } }) => (
    <OptionRow
      title={city}
      subtitle={[region, id === deviceZoneId && t('device')].filter(Boolean).join(' · ')}
      trailing={
        id === savingId ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Text variant="metadata" color="secondaryText">
            {formatTimeInZone(id, now)}
          </Text>
        )
      }
      isSelected={id === selectedId}
      isDisabled={isDisabled}
      onPress={() => onSelect(id)}
    />
  );

  return (
    <CardList
      data={zones}
      renderItem={renderZone}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListFooterComponent={<View style={{ height: keyboardHeight }} />}
      ListEmptyComponent={
        <EmptyState
          icon="globe"
          title={t('noMatchTitle')}
          message={t('noMatchMessage', { query: query.trim() })}
          action={{ label: t('clear'), variant: 'secondary', onPress: onClearQuery }}
        />
      }
    />
  );
}
