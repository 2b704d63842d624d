import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardActionsContext } from '../Board/BoardActionsContext';
import { IconButton } from '../ui';

export function LaneMenuButton({ story, style }) {
  const { t } = useTranslation('board');
  const { openLaneMenu } = useContext(BoardActionsContext);
  return (
    <IconButton
      variant="plain"
      color="secondaryText"
      icon="more-horizontal"
      label={t('laneMenu', { title: story.title })}
      onPress={() => openLaneMenu(story)}
      style={style}
    />
  );
}
