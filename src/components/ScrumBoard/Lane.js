import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { areLanesEqual } from '../../domain/sprintLanes';
import { isFinished } from '../../domain/status';
import { sizes } from '../../theme';
import { BoardActionsContext } from '../Board/BoardActionsContext';
import { ZoneOverlay } from '../Board/ZoneOverlay';
import { Card } from '../ui';
import { LaneCells } from './LaneCells';
import { IssuesLaneHeader, StoryLaneHeader } from './LaneHeader';
import { LaneMenuButton } from './LaneMenuButton';
import { LANE_PADDING } from './laneMetrics';
import { selectIsLaneCollapsed } from './useCollapsedLanes';
import { useLaneStyles } from './useLaneStyles';

function arePropsEqual(previous, next) {
  return areLanesEqual(previous.lane, next.lane);
}

/** @param {{lane: import('../../domain/sprintLanes').Lane}} props */
export const Lane = memo(function Lane({ lane }) {
  const { collapseStore } = useContext(BoardActionsContext);
  const isCollapsed = useStore(collapseStore, (choices) => selectIsLaneCollapsed(choices, lane));
  const laneStyles = useLaneStyles();
  const { story } = lane;
  if (story && lane.totalCount === 0) {
    // The story is its own card, so the menu goes in the outer cell that the card leaves empty.
    const menuSide = isFinished(story.status) ? styles.menuLeft : styles.menuRight;
    return (
      <Card testID={`lane-${lane.id}`} style={laneStyles.lane}>
        <LaneCells lane={lane} />
        <LaneMenuButton story={story} style={[styles.menu, menuSide]} />
      </Card>
    );
  }

  const Header = story ? StoryLaneHeader : IssuesLaneHeader;
  return (
    <Card testID={`lane-${lane.id}`} style={laneStyles.lane}>
      <Header lane={lane} isCollapsed={isCollapsed} />
      {!isCollapsed && <LaneCells lane={lane} />}
      {isCollapsed && story && <ZoneOverlay storyId={story.id} style={styles.collapsedZones} />}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  collapsedZones: { padding: LANE_PADDING },
  menu: { position: 'absolute', top: '50%', marginTop: -sizes.touchTarget / 2 },
  menuLeft: { left: 0 },
  menuRight: { right: 0 },
});
