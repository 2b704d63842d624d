import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';

import { useTheme } from '../../theme';

/**
 * A decorative Feather icon. `color` and `tone` are theme keys, as in Text.
 * @param {{name: string, size?: number, color?: string, tone?: string, style?: object}} props
 */
export const Icon = memo(function Icon({ name, size = 20, color = 'text', tone, style }) {
  const { colors, tones } = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
      style={style}
    />
  );
});
