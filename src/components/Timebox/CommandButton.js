import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useSyncState';
import { spacing } from '../../theme';
import { Button, InlineError, Text, useOverlay } from '../ui';
import { useCommandErrorMessage } from './useCommandErrorMessage';

/**
 * The main button of a sheet whose command needs a connection. It closes the sheet on success.
 * @param {object} props
 * @param {'sprint' | 'release'} props.namespace Holds the command's error messages.
 * @param {string} props.label
 * @param {string} props.offlineReason
 * @param {string|null} [props.blockedReason] Disables the button and is shown as an error.
 * @param {() => Promise<string>} props.runCommand Resolves to the text of the success toast.
 * @param {() => void} [props.onSuccess] Not called if the user dismissed the sheet meanwhile.
 */
export function CommandButton({
  namespace,
  label,
  offlineReason,
  blockedReason,
  runCommand,
  onSuccess,
}) {
  const { closeSheet, showToast } = useOverlay();
  const isOnline = useIsOnline();
  const getErrorMessage = useCommandErrorMessage(namespace);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function handlePress() {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      showToast({ message: await runCommand() });
      if (!isMounted.current) return;
      closeSheet();
      onSuccess?.();
    } catch (error) {
      if (!isMounted.current) showToast({ message: getErrorMessage(error) });
      setErrorMessage(getErrorMessage(error));
      setIsRunning(false);
    }
  }

  // The command's own result reaches the store before it resolves, and must not read as a block.
  const isBlocked = !isRunning && Boolean(blockedReason);
  return (
    <View style={styles.container}>
      <InlineError message={isBlocked ? blockedReason : errorMessage} />
      <Button
        label={label}
        isLoading={isRunning}
        isDisabled={!isOnline || isBlocked}
        onPress={handlePress}
      />
      {!isOnline && (
        <Text variant="metadata" color="secondaryText" style={styles.reason}>
          {offlineReason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginTop: spacing.sm },
  reason: { textAlign: 'center' },
});
