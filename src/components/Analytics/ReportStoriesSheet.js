import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenItem } from '../../hooks/useOpenItem';
import { useItem, useItemKey } from '../../hooks/useProjectData';
import { Badge, Button, OptionRow, SheetContent, useOverlay } from '../ui';

const PAGE_SIZE = 25;

function StoryRow({ story, isReestimated }) {
  const { t } = useTranslation('analytics');
  const openItem = useOpenItem();
  const { closeSheet } = useOverlay();
  const itemKey = useItemKey(story);
  const isDeleted = useItem(story.id) === null;
  const estimates = { from: story.previousPoints ?? '?', to: story.points ?? '?' };
  const subtitle = isDeleted ? t('report.deleted', { itemKey }) : itemKey;
  const pointsLabel = t(
    isReestimated ? 'report.estimateChangeLabel' : 'report.estimateLabel',
    estimates
  );

  function handlePress() {
    closeSheet();
    openItem(story.id);
  }

  return (
    <OptionRow
      title={story.title}
      subtitle={subtitle}
      label={`${story.title}, ${subtitle}, ${pointsLabel}`}
      trailing={
        <Badge
          tone="amber"
          label={isReestimated ? t('report.estimateChange', estimates) : String(estimates.to)}
        />
      }
      isDisabled={isDeleted}
      onPress={handlePress}
    />
  );
}

/**
 * The stories behind one figure of the sprint report.
 * @param {{title: string, subtitle: string, stories: object[], isReestimated: boolean}} props
 */
export function ReportStoriesSheet({ title, subtitle, stories, isReestimated }) {
  const { t } = useTranslation('analytics');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <SheetContent title={title} subtitle={subtitle}>
      {stories.slice(0, visibleCount).map((story) => (
        <StoryRow key={story.id} story={story} isReestimated={isReestimated} />
      ))}
      {stories.length > visibleCount && (
        <Button
          isCompact
          variant="secondary"
          label={t('report.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </SheetContent>
  );
}
