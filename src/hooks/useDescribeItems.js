import { useTranslation } from 'react-i18next';

import { useProjectActions } from './useProjectActions';

/** @returns {(items: object[]) => string} The key of a single item, or a count: "3 stories". */
export function useDescribeItems() {
  const { t } = useTranslation('plan');
  const { getItemKey } = useProjectActions();

  return function describeItems(items) {
    if (items.length === 1) return getItemKey(items[0]);
    const areAllStories = items.every((item) => item.type === 'story');
    return t(areAllStories ? 'common:stories' : 'items', { count: items.length });
  };
}
