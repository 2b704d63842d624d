import { useContext, useMemo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, radius } from '../../theme';
import { DragControllerContext, ListIdContext, SortableZoneIdContext } from './dragContexts';
import { GAP_TIMING } from './dragTiming';
import { useGapAnimation } from './useGapAnimation';
import { useRegistration } from './useRegistration';

/** Makes room for the lifted card, except in its source zone, where the card keeps its slot. */
function InsertionGap({ zoneId, isTarget }) {
  const { drag } = useContext(DragControllerContext);
  const height = useGapAnimation(() => {
    'worklet';
    const source = drag.get();
    return source && (isTarget.get() && source.zoneId !== zoneId ? source.height : 0);
  });
  const style = useAnimatedStyle(() => ({ height: height.get() }));
  return <Animated.View style={style} />;
}

/**
 * An area that accepts cards and highlights while it is the target. Its cards must be inset by
 * CARD_SPACING.
 *
 * @param {object} props
 * @param {string} props.id Unique on the board. A drop reports it as `zoneId`.
 * @param {string} props.group The group of the cards that it accepts.
 * @param {boolean} [props.isSortable] Opens a gap between its cards and reports the neighbor.
 */
export function DropZone({ id, group, isSortable = false, style, children }) {
  const styles = useStyles();
  const { zones, target } = useContext(DragControllerContext);
  const listId = useContext(ListIdContext);
  const ref = useAnimatedRef();
  useRegistration(
    zones,
    useMemo(() => ({ ref, id, group, isSortable, listId }), [ref, id, group, isSortable, listId])
  );

  const isTarget = useDerivedValue(() => target.get()?.zoneId === id);
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTarget.get() ? 1 : 0, GAP_TIMING),
  }));

  return (
    <Animated.View ref={ref} collapsable={false} testID={`zone-${id}`} style={style}>
      <Animated.View style={[styles.highlight, highlightStyle]}>
        <View style={styles.tint} />
      </Animated.View>
      <SortableZoneIdContext value={isSortable ? id : null}>{children}</SortableZoneIdContext>
      {isSortable && <InsertionGap zoneId={id} isTarget={isTarget} />}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlight: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  tint: { flex: 1, borderRadius: radius.control, backgroundColor: colors.primary, opacity: 0.12 },
}));
