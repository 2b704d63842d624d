import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { findLiftableCard, liftCard, moveCard, releaseCard } from './dragLifecycle';
import { LONG_PRESS_DURATION_MS } from './dragTiming';

/**
 * One gesture serves the whole board. A gesture on each card would end when virtualization
 * unmounts that card during a long drag. The callbacks must be stable.
 */
export function useDragGesture(controller, { onLift, onRelease, onSettle }) {
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('board-drag')
        .activateAfterLongPress(LONG_PRESS_DURATION_MS)
        .maxPointers(1)
        .onTouchesDown(({ allTouches: [{ x, y }] }, stateManager) => {
          'worklet';
          // A touch that rests beside the cards must still be able to scroll.
          if (!findLiftableCard(controller, { x, y })) stateManager.fail();
        })
        .onStart(({ x, y }) => {
          'worklet';
          const drag = liftCard(controller, { x, y });
          if (!drag) return;
          controller.isHeld.set(true);
          scheduleOnRN(onLift, { itemId: drag.itemId, width: drag.rect.width });
        })
        .onUpdate(({ x, y }) => {
          'worklet';
          if (controller.isHeld.get()) moveCard(controller, { x, y });
        })
        .onEnd((_event, isCompleted) => {
          'worklet';
          if (!controller.isHeld.get()) return;
          controller.isHeld.set(false);
          const move = releaseCard(controller, !isCompleted, () => {
            'worklet';
            scheduleOnRN(onSettle);
          });
          scheduleOnRN(onRelease, move);
        }),
    [controller, onLift, onRelease, onSettle]
  );
}
