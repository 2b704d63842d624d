import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BACKLOG_VIEWS, hasActiveFilter, NO_FILTERS } from '../../domain/backlog';
import { spacing } from '../../theme';
import { Button, IconButton, Pill, useIsNarrowerThan, useOverlay } from '../ui';
import { BacklogFilterSheet } from './BacklogFilterSheet';
import { useFilterNames } from './useFilterNames';

const MIN_WIDTH_FOR_COUNTS = 370;
// With less room for text than this, the word "Select" would hide the second view.
const MIN_WIDTH_FOR_SELECT_LABEL = 300;

/** Its props come from `useBacklog` and `useStorySelection`, and survive an edit to a story. */
export const BacklogToolbar = memo(function BacklogToolbar({
  view,
  storyCounts,
  filters,
  hasOpenStories,
  isSelecting,
  onSelectView,
  onChangeFilters,
  onStartSelecting,
  onStopSelecting,
}) {
  const { t } = useTranslation('backlog');
  const { openSheet } = useOverlay();
  const isFiltered = hasActiveFilter(filters);
  const hasCounts = !useIsNarrowerThan(MIN_WIDTH_FOR_COUNTS);
  const hasSelectLabel = !useIsNarrowerThan(MIN_WIDTH_FOR_SELECT_LABEL);
  const selectProps = {
    label: t(isSelecting ? 'common:cancel' : 'selection.start'),
    isDisabled: !isSelecting && !hasOpenStories,
    onPress: isSelecting ? onStopSelecting : onStartSelecting,
  };

  return (
    <View>
      <View style={styles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.views}>
          {BACKLOG_VIEWS.map((name) => (
            <Pill
              key={name}
              label={t(`view.${name}`) + (hasCounts ? ` ${storyCounts[name]}` : '')}
              isSelected={name === view}
              maxFontScale={1.5}
              onPress={() => onSelectView(name)}
            />
          ))}
        </ScrollView>
        <IconButton
          variant="plain"
          icon="filter"
          color={isFiltered ? 'accent' : 'text'}
          label={t(isFiltered ? 'filter.active' : 'filter.title')}
          onPress={() =>
            openSheet(<BacklogFilterSheet filters={filters} onChange={onChangeFilters} />)
          }
        />
        {hasSelectLabel ? (
          <Button variant="link" {...selectProps} />
        ) : (
          <IconButton
            variant="plain"
            color="accent"
            icon={isSelecting ? 'x' : 'check-circle'}
            {...selectProps}
          />
        )}
      </View>
      {isFiltered && <ActiveFilters filters={filters} onChange={onChangeFilters} />}
    </View>
  );
});

function ActiveFilters({ filters, onChange }) {
  const { t } = useTranslation('backlog');
  const activeFilters = Object.entries(useFilterNames(filters)).filter(([, name]) => name);
  return (
    <View style={styles.filters}>
      {activeFilters.map(([field, name]) => (
        <Pill
          key={field}
          tone="neutral"
          icon="x"
          label={name}
          accessibilityLabel={t('filter.remove', { name })}
          onPress={() => onChange({ ...filters, [field]: NO_FILTERS[field] })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.screen },
  views: { gap: spacing.sm, paddingLeft: spacing.screen, paddingVertical: spacing.xs },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
});
