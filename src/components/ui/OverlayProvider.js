import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { showToast, ToastHost } from './ToastHost';
import { OverlayContext } from './useOverlay';

/**
 * Draws the bottom sheet, the confirmation dialog and toasts above `children`.
 * Opening one does not render `children` again.
 * @param {{children: import('react').ReactNode}} props
 */
export function OverlayProvider({ children }) {
  const [sheet, setSheet] = useState(null);
  const [dialog, setDialog] = useState(null);
  const sheetCount = useRef(0);

  const overlay = useMemo(
    () => ({
      openSheet(element) {
        Keyboard.dismiss();
        sheetCount.current += 1;
        setSheet({ key: sheetCount.current, element, isOpen: true });
      },
      closeSheet() {
        setSheet((current) => current && { ...current, isOpen: false });
      },
      confirm(options) {
        Keyboard.dismiss();
        return new Promise((resolve) => setDialog({ options, resolve }));
      },
      showToast,
    }),
    []
  );

  // A sheet that finishes closing must not remove the sheet that replaced it.
  const removeClosedSheet = useCallback(
    () => setSheet((current) => (current?.isOpen ? current : null)),
    []
  );

  function handleDialogResult(isConfirmed) {
    setDialog(null);
    dialog.resolve(isConfirmed);
  }

  return (
    <OverlayContext value={overlay}>
      {/* A collapsable view exists natively only while hidden, which would reparent every screen. */}
      <View
        collapsable={false}
        aria-hidden={Boolean(sheet?.isOpen || dialog)}
        style={styles.content}>
        {children}
      </View>
      <ToastHost />
      {sheet && (
        <Sheet
          key={sheet.key}
          isOpen={sheet.isOpen}
          isCovered={Boolean(dialog)}
          onRequestClose={overlay.closeSheet}
          onClosed={removeClosedSheet}>
          {sheet.element}
        </Sheet>
      )}
      {dialog && <ConfirmDialog {...dialog.options} onResult={handleDialogResult} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
