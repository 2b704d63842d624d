import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

const BAR_WIDTHS = [32, 22, 10];

/** @param {{size?: number}} props */
export function Logo({ size = 64 }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={colors.logo} />
      {BAR_WIDTHS.map((width, index) => (
        <Rect
          key={width}
          x={16}
          y={16 + index * 12}
          width={width}
          height={8}
          rx={4}
          fill={colors.logoBars[index]}
        />
      ))}
    </Svg>
  );
}
