import { useContext, useDeferredValue, useMemo } from 'react';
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

function useIsTarget(zoneId) {
  const { target } = useContext(DragControllerContext);
  return useDerivedValue(() => target.get()?.zoneId === zoneId);
}

function Highlight({ zoneId }) {
  const styles = useStyles();
  const isTarget = useIsTarget(zoneId);
  const style = useAnimatedStyle(() => ({
    opacity: withTiming(isTarget.get() ? 1 : 0, GAP_TIMING),
  }));
  return (
    <Animated.View style={[styles.highlight, style]}>
      <View style={styles.tint} />
    </Animated.View>
  );
}

/** Makes room for the lifted card, except in its source zone, where the card keeps its slot. */
function InsertionGap({ zoneId }) {
  const { drag } = useContext(DragControllerContext);
  const isTarget = useIsTarget(zoneId);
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
  const { zones } = useContext(DragControllerContext);
  const listId = useContext(ListIdContext);
  const ref = useAnimatedRef();
  useRegistration(
    zones,
    useMemo(() => ({ ref, id, group, isSortable, listId }), [ref, id, group, isSortable, listId])
  );

  // These show only during a drag, so they mount after the cards have been painted.
  const hasDragFeedback = useDeferredValue(true, false);

  return (
    <Animated.View ref={ref} collapsable={false} testID={`zone-${id}`} style={style}>
      {hasDragFeedback && <Highlight zoneId={id} />}
      <SortableZoneIdContext value={isSortable ? id : null}>{children}</SortableZoneIdContext>
      {hasDragFeedback && isSortable && <InsertionGap zoneId={id} />}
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
