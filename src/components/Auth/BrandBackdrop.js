import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Gradient } from '../ui';

const ARC_RADII = [120, 165, 210, 255];
const ARC_CENTER = { cx: 308, cy: 40 };
const ARCS_SIZE = 300;

/**
 * Fills its parent with the brand gradient and the lanes of a running track. It is decorative.
 * @param {{arcScale?: number}} props
 */
export function BrandBackdrop({ arcScale = 1 }) {
  const { colors } = useTheme();
  const size = ARCS_SIZE * arcScale;
  return (
    <Gradient aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.arcs}>
        <Svg width={size} height={size} viewBox={`0 0 ${ARCS_SIZE} ${ARCS_SIZE}`}>
          {ARC_RADII.map((arcRadius) => (
            <Circle
              key={arcRadius}
              {...ARC_CENTER}
              r={arcRadius}
              fill="none"
              stroke={colors.onPrimaryFill}
              strokeWidth={1.5 / arcScale}
            />
          ))}
        </Svg>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
  arcs: { position: 'absolute', top: 0, right: 0 },
});
