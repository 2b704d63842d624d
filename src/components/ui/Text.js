import { StyleSheet, Text as NativeText } from 'react-native';

import { createStyles, fontFamilies, typography } from '../../theme';

/**
 * @param {object} props Also takes the props of React Native's Text.
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A key of the theme's `colors`.
 * @param {string} [props.tone] A key of the theme's `tones`. It takes precedence over `color`.
 * @param {keyof typeof fontFamilies} [props.weight] Overrides the weight of the variant.
 */
export function Text({ variant = 'body', color = 'text', tone, weight, style, ...props }) {
  const colorStyles = useColorStyles();
  const toneStyles = useToneStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        variantStyles[variant],
        tone ? toneStyles[tone] : colorStyles[color],
        weight && weightStyles[weight],
        style,
      ]}
      {...props}
    />
  );
}

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}

const variantStyles = StyleSheet.create(typography);
const weightStyles = StyleSheet.create(mapValues(fontFamilies, (fontFamily) => ({ fontFamily })));
const useColorStyles = createStyles(({ colors: { avatars, ...colors } }) =>
  mapValues(colors, (color) => ({ color }))
);
const useToneStyles = createStyles(({ tones }) =>
  mapValues(tones, ({ text }) => ({ color: text }))
);
