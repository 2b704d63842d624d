import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { typography } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ICON_SIZE = 14;

/**
 * An error beside its field, announced to screen readers. Renders nothing without a `message`.
 * @param {{message?: string | null, style?: object, ref?: import('react').Ref<View>}} props
 */
export function InlineError({ message, style, ref }) {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);

  if (!message) return null;
  // Centers the icon on the first line.
  const marginTop = (typography.control.lineHeight * Math.min(fontScale, 2) - ICON_SIZE) / 2;
  return (
    <View ref={ref} accessible role="alert" style={[styles.row, style]}>
      <Icon name="alert-circle" size={ICON_SIZE} color="danger" style={{ marginTop }} />
      <Text variant="control" weight="semibold" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
