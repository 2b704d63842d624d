import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { plotBurndown } from '../../domain/burndown';
import { formatPolyline } from '../../domain/chartGeometry';
import { useTheme } from '../../theme';
import { describeBurndown } from '../Analytics/describeBurndown';
import { useSprintBurndown } from './useSprintBurndown';

const MARKER_RADIUS = 4.5;
const INSET = 6;

/**
 * The banner's chart: remaining points against the ideal line, with a marker on the latest day.
 * @param {{sprint: object, progress: object, width: number, height: number}} props
 */
export function MiniBurndown({ sprint, progress, width, height }) {
  const { t } = useTranslation('sprint');
  const { colors } = useTheme();
  const burndown = useSprintBurndown(sprint, progress);
  const area = { width: width - 2 * INSET, height: height - 2 * INSET };
  const { remaining, ideal } = plotBurndown(burndown, area);
  const marker = remaining.at(-1);
  const line = {
    fill: 'none',
    stroke: colors.onBanner,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  return (
    <View accessible role="img" aria-label={describeBurndown(burndown, t)}>
      <Svg width={width} height={height} viewBox={`${-INSET} ${-INSET} ${width} ${height}`}>
        <Polyline
          {...line}
          points={formatPolyline(ideal)}
          strokeWidth={1.25}
          strokeDasharray="3 4"
          strokeOpacity={0.6}
        />
        <Polyline {...line} points={formatPolyline(remaining)} strokeWidth={2.5} />
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={MARKER_RADIUS}
          fill={colors.onAlert}
          stroke={colors.onPrimary}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
