import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useSyncState';
import { spacing } from '../../theme';
import { OfflineHint } from '../Form/OfflineHint';
import { Button, KeyboardBar, useIsTablet } from '../ui';

/** @typedef {{label: string, icon?: string, onPress: () => void, worksOffline?: boolean}} Action */

/**
 * The bar of buttons under an import's step.
 * @param {object} props
 * @param {Action} props.action
 * @param {Action | false} [props.preferredAction] Takes the main button, and `action` is a link.
 * @param {import('react').ReactNode} [props.children] Drawn above the buttons.
 */
export function ImportActions({ action, preferredAction, children }) {
  const isOnline = useIsOnline();
  const isTablet = useIsTablet();
  const { worksOffline, ...mainAction } = preferredAction || action;
  return (
    <KeyboardBar>
      {children}
      <View style={[styles.buttons, isTablet && styles.tabletButtons]}>
        <Button
          {...mainAction}
          style={isTablet && styles.tabletButton}
          isDisabled={!isOnline && !worksOffline}
        />
        {preferredAction && isOnline && <Button {...action} variant="link" />}
        {!worksOffline && <OfflineHint />}
      </View>
    </KeyboardBar>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs },
  tabletButtons: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.xxl },
  tabletButton: { minWidth: 240 },
});
