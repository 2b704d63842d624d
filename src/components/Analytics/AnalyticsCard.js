import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, Text } from '../ui';

/** @param {{title: string, accessory?: import('react').ReactNode, children: import('react').ReactNode}} props */
export function AnalyticsCard({ title, accessory, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

export function CardNote(props) {
  return <Text variant="metadata" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
