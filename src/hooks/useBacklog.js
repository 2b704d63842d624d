import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import {
  buildBacklogRows,
  filterStories,
  hasActiveFilter,
  NO_FILTERS,
  selectStoriesByView,
} from '../domain/backlog';
import { calculateSprintCapacity } from '../domain/planning';
import { usePreference } from './usePreference';
import { useItems, useSprints } from './useProjectData';

/** The route's `view` parameter wins until the user picks a view, which is then remembered. */
function useBacklogView() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [storedView, setStoredView] = usePreference('backlogView', 'unplanned');

  const selectView = useCallback(
    (view) => {
      setStoredView(view);
      navigation.setParams({ view: undefined });
    },
    [navigation, setStoredView]
  );

  return [params?.view ?? storedView, selectView];
}

/** Returns the backlog's rows, and the view, filters and done group that determine them. */
export function useBacklog() {
  const items = useItems();
  const sprints = useSprints();
  const [view, selectView] = useBacklogView();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);

  const storiesByView = useMemo(() => selectStoriesByView(items), [items]);

  const unplanned = storiesByView.unplanned.openStories.length;
  const noSprint = storiesByView.noSprint.openStories.length;
  const storyCounts = useMemo(() => ({ unplanned, noSprint }), [unplanned, noSprint]);

  const { openStories, rows } = useMemo(() => {
    const stories = storiesByView[view];
    const backlog = {
      openStories: filterStories(stories.openStories, filters),
      doneStories: filterStories(stories.doneStories, filters),
      // Under a filter the divider would ignore the hidden stories' points.
      capacity: hasActiveFilter(filters) ? null : calculateSprintCapacity(sprints),
      isDoneExpanded,
    };
    return { openStories: backlog.openStories, rows: buildBacklogRows(backlog) };
  }, [storiesByView, view, filters, sprints, isDoneExpanded]);

  return {
    rows,
    openStories,
    hasStories: items.some((item) => item.type === 'story'),
    storyCounts,
    view,
    selectView,
    filters,
    setFilters,
    setIsDoneExpanded,
  };
}
