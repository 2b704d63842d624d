import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/** Creates the UI-thread state that a DragBoard shares with its lists, zones and cards. */
export function useDragController(boardRef) {
  const [controller] = useState({
    boardRef,
    lists: useSharedValue({}),
    zones: useSharedValue({}),
    cards: useSharedValue({}),
    // Set from the lift until React has rendered the result of the drop.
    drag: useSharedValue(null),
    // Set from the lift until the release.
    isHeld: useSharedValue(false),
    // Set from the first movement until the release.
    pointer: useSharedValue(null),
    target: useSharedValue(null),
    // Set once the preview is mounted, so the card is never missing from the screen.
    hiddenItemId: useSharedValue(null),
    previewX: useSharedValue(0),
    previewY: useSharedValue(0),
    elevation: useSharedValue(0),
  });
  return controller;
}
