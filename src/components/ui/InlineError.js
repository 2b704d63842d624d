import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/**
 * An error beside its field, announced to screen readers. Renders nothing without a `message`.
 * @param {{message?: string | null, style?: object}} props
 */
export function InlineError({ message, style }) {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <Icon name="alert-circle" size={14} color="danger" style={styles.icon} />
      <Text variant="control" weight="semibold" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
