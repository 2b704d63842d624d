import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing, useTheme } from '../../theme';
import { Text } from '../ui';

/**
 * Marks how far down the backlog one average sprint reaches.
 * @param {{capacity: number, height: number}} props
 */
export function SprintDivider({ capacity, height }) {
  const { t } = useTranslation('backlog');
  return (
    <View style={[styles.divider, { height }]}>
      <DashedLine />
      <Text variant="label" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {t('sprintDivider', { points: t('common:pointsShort', { count: capacity }) })}
      </Text>
      <DashedLine />
    </View>
  );
}

// iOS cannot dash the border of a single side.
function DashedLine() {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Svg width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.primary} strokeDasharray="4 3" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  line: { flex: 1 },
});
