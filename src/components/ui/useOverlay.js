import { createContext, useContext } from 'react';

/**
 * @typedef {{message: string, actionLabel?: string, onAction?: () => void,
 *   secondaryActionLabel?: string, onSecondaryAction?: () => void}} ToastOptions
 */

/**
 * @typedef {object} Overlay Every function keeps its identity.
 * @property {(element: import('react').ReactElement) => void} openSheet Shows `element`, whose
 *   root is a SheetContent, in the bottom sheet. It replaces the sheet that is open.
 * @property {() => void} closeSheet
 * @property {(options: {title: string, message: string, confirmLabel: string,
 *   isDestructive?: boolean}) => Promise<boolean>} confirm
 * @property {(options: ToastOptions) => void} showToast Also announces it to screen readers.
 */

export const OverlayContext = createContext(null);

/** @returns {Overlay} */
export function useOverlay() {
  return useContext(OverlayContext);
}
