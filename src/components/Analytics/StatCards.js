import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import { Gradient, Text, useIsTablet } from '../ui';

const GRADIENT_NAMES = ['brand', 'blue', 'red'];

function StatText(props) {
  return <Text color="onPrimary" maxFontSizeMultiplier={1.4} {...props} />;
}

/**
 * A row of three figures. `description` is what a screen reader says.
 * @param {{stats: {title: string, value: string|number, unit?: string, description: string}[]}} props
 */
export function StatCards({ stats }) {
  const isTablet = useIsTablet();
  return (
    <View style={styles.row}>
      {stats.map(({ title, value, unit, description }, index) => (
        <Gradient
          key={title}
          name={GRADIENT_NAMES[index]}
          style={[styles.card, isTablet && styles.tabletCard]}>
          <View accessible role="summary" aria-label={description}>
            <StatText variant="label">{title}</StatText>
            <View style={styles.figure}>
              <StatText variant={isTablet ? 'figure' : 'title'}>{value}</StatText>
              {unit && <StatText variant="control">{unit}</StatText>}
            </View>
          </View>
        </Gradient>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
  },
  tabletCard: { paddingLeft: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 2 },
});
