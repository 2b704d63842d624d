import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { ChartText } from './ChartLabel';

/**
 * The values at `x`, drawn on the side of it that has more room.
 * @param {{x: number, width: number, title: string, lines: string[], offset?: number}} props
 *   `width` is that of the chart.
 */
export function ChartTooltip({ x, width, title, lines, offset = spacing.md }) {
  const styles = useStyles();
  const position = x > width / 2 ? { right: width - x + offset } : { left: x + offset };
  return (
    <View style={[styles.tooltip, position, { maxWidth: Math.max(x, width - x) - offset }]}>
      <ChartText color="toastAction" weight="extrabold" numberOfLines={2}>
        {title}
      </ChartText>
      {lines.map((line) => (
        <ChartText key={line} variant="smallCard" color="onToast">
          {line}
        </ChartText>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.smallCard,
    backgroundColor: colors.toast,
  },
}));
