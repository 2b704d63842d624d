import { Text as NativeText } from 'react-native';

import { fontFamilies, typography, useTheme } from '../../theme';

/**
 * @param {object} props Also takes the props of React Native's Text.
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A key of the theme's `colors`.
 * @param {string} [props.tone] A key of the theme's `tones`. It takes precedence over `color`.
 * @param {keyof typeof fontFamilies} [props.weight] Overrides the weight of the variant.
 */
export function Text({ variant = 'body', color = 'text', tone, weight, style, ...props }) {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
