import { useTranslation } from 'react-i18next';

import { sumPoints } from '../../domain/points';
import { useDescribeItems } from '../../hooks/useDescribeItems';
import { usePlanItems } from '../../hooks/usePlanItems';
import { useItems } from '../../hooks/useProjectData';
import { SheetContent, useOverlay } from '../ui';
import { ReleaseSection } from './ReleaseSection';
import { SprintSection } from './SprintSection';

/**
 * Plans stories or issues.
 * @param {{itemIds: string[], onPlanned?: () => void}} props
 */
export function PlanSheet({ itemIds, onPlanned }) {
  const { t } = useTranslation('plan');
  const { closeSheet } = useOverlay();
  const planItems = usePlanItems();
  const describeItems = useDescribeItems();
  const selectedIds = new Set(itemIds);
  const selectedItems = useItems().filter((item) => selectedIds.has(item.id));

  function handleSelect(target) {
    closeSheet();
    planItems(itemIds, target);
    onPlanned?.();
  }

  const stories = selectedItems.filter((item) => item.type === 'story');
  const estimate = stories.some((story) => story.points !== null)
    ? t('common:points', { count: sumPoints(stories) })
    : t('notEstimated');
  const subject = describeItems(selectedItems);

  return (
    <SheetContent
      title={t('title')}
      subtitle={stories.length > 0 ? `${subject} · ${estimate}` : subject}>
      <SprintSection selectedItems={selectedItems} onSelect={handleSelect} />
      <ReleaseSection selectedItems={selectedItems} onSelect={handleSelect} />
    </SheetContent>
  );
}
