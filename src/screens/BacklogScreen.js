import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BacklogList } from '../components/Backlog/BacklogList';
import { BacklogToolbar } from '../components/Backlog/BacklogToolbar';
import { SelectionBar } from '../components/Backlog/SelectionBar';
import { useBacklogSubtitle } from '../components/Backlog/useBacklogSubtitle';
import { NewItemBar } from '../components/Item/NewItemBar';
import { ProjectScreen } from '../components/Project/ProjectScreen';
import { SearchButton } from '../components/Search/SearchButton';
import { Fab, useLatestCallback } from '../components/ui';
import { NO_FILTERS } from '../domain/backlog';
import { useBacklog } from '../hooks/useBacklog';
import { useStorySelection } from '../hooks/useStorySelection';

const ACTIVITY_FILTER = { board: 'backlog' };

export function BacklogScreen() {
  const { t } = useTranslation('backlog');
  const backlog = useBacklog();
  const subtitle = useBacklogSubtitle(backlog);
  const selection = useStorySelection(backlog.openStories);
  const [isAdding, setIsAdding] = useState(false);
  const [lastAddedId, setLastAddedId] = useState(null);

  const startAdding = useLatestCallback(() => {
    // A filter could hide the new story.
    backlog.setFilters(NO_FILTERS);
    selection.stopSelecting();
    setIsAdding(true);
  });

  return (
    <ProjectScreen
      title={t('title')}
      subtitle={subtitle}
      actions={<SearchButton />}
      activity={{ filter: ACTIVITY_FILTER, subtitle: t('title') }}>
      {!isAdding && backlog.hasStories && (
        <BacklogToolbar
          view={backlog.view}
          storyCounts={backlog.storyCounts}
          filters={backlog.filters}
          hasOpenStories={backlog.openStories.length > 0}
          isSelecting={selection.isSelecting}
          onSelectView={backlog.selectView}
          onChangeFilters={backlog.setFilters}
          onStartSelecting={selection.startSelecting}
          onStopSelecting={selection.stopSelecting}
        />
      )}
      <BacklogList
        backlog={backlog}
        selection={selection}
        isAdding={isAdding}
        lastAddedId={lastAddedId}
        onAddPress={startAdding}
      />
      {selection.isSelecting && (
        <SelectionBar stories={selection.selectedStories} onClose={selection.stopSelecting} />
      )}
      {isAdding && (
        <NewItemBar
          label={t('add.label')}
          placeholder={t('add.placeholder')}
          fields={{ type: 'story' }}
          onAdded={setLastAddedId}
          onClose={() => setIsAdding(false)}
        />
      )}
      {!isAdding && !selection.isSelecting && <Fab label={t('add.button')} onPress={startAdding} />}
    </ProjectScreen>
  );
}
