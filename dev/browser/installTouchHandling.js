const LONG_PRESS_MS = 250;

// Gesture Handler sets `touch-action: none` on every gesture's view, so a list could not be
// scrolled by a touch that starts on a card. On a phone, a long press selects no text and a
// multiline input grows with its content.
const STYLE_RULES = `
  [style*="touch-action: none"] { touch-action: pan-y !important; }
  body { -webkit-user-select: none; user-select: none; }
  textarea { field-sizing: content; }
`;

function isInsideScrollableElement(target) {
  for (let element = target; element; element = element.parentElement) {
    const canScroll = ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
    if (canScroll && element.scrollHeight > element.clientHeight) return true;
  }
  return false;
}

/**
 * Divides touches between scrolling and gestures as a phone does. A browser cancels every gesture
 * once it starts to pan, so it may pan only when a touch moves in a list before a long press.
 */
export function installTouchHandling() {
  const style = document.createElement('style');
  style.textContent = STYLE_RULES;
  document.head.append(style);

  let startTime = 0;
  let isGesture = null;

  function handleTouchStart(event) {
    startTime = event.timeStamp;
    isGesture = null;
    // A touch keeps its target, whose events stop reaching the document once a list unmounts it.
    event.target.addEventListener('touchmove', handleTouchMove, { passive: false });
  }

  function handleTouchMove(event) {
    isGesture ??=
      event.timeStamp - startTime >= LONG_PRESS_MS || !isInsideScrollableElement(event.target);
    if (isGesture && event.cancelable) event.preventDefault();
  }

  // A browser clicks whatever is under the finger at release, such as the backdrop of the sheet
  // that the long press opened. On a phone, a touch belongs to the view that it started on.
  function handleTouchEnd(event) {
    if (event.timeStamp - startTime < LONG_PRESS_MS || !event.cancelable) return;
    const { clientX, clientY } = event.changedTouches[0];
    if (document.elementFromPoint(clientX, clientY) !== event.target) event.preventDefault();
  }

  function handleContextMenu(event) {
    if (event.pointerType === 'touch') event.preventDefault();
  }

  document.addEventListener('touchstart', handleTouchStart, { capture: true });
  document.addEventListener('touchmove', handleTouchMove, { capture: true, passive: false });
  document.addEventListener('touchend', handleTouchEnd, { capture: true });
  document.addEventListener('contextmenu', handleContextMenu);
}
