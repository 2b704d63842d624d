import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useSyncState';
import { sizes, spacing } from '../../theme';
import { OfflineHint } from '../Form/OfflineHint';
import { Button, KeyboardBar } from '../ui';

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
  const { worksOffline, ...mainAction } = preferredAction || action;
  return (
    <KeyboardBar>
      <View style={styles.column}>
        {children}
        <Button {...mainAction} isDisabled={!isOnline && !worksOffline} />
        {preferredAction && isOnline && <Button {...action} variant="link" />}
        {!worksOffline && <OfflineHint />}
      </View>
    </KeyboardBar>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth - 2 * spacing.screen,
    alignSelf: 'center',
    gap: spacing.sm,
  },
});
