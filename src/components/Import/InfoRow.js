import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ToneTile } from '../Item/ToneTile';
import { Text } from '../ui';

/**
 * A row of a SettingsSection that only informs.
 * @param {{icon: string, tone?: string, title: string, message: string,
 *   children?: import('react').ReactNode}} props `children` go under the message.
 */
export function InfoRow({ icon, tone = 'neutral', title, message, children }) {
  return (
    <View style={styles.row}>
      <ToneTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="metadata" color="secondaryText">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start' },
});
