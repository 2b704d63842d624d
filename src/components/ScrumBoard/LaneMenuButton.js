import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';
import { BoardActionsContext } from './BoardActionsContext';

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
