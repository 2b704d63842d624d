import { StyleSheet } from 'react-native';

import { radius, sizes } from '../../theme';
import { Gradient, Text } from '../ui';

const GRADIENT_NAMES = ['brand', 'blue', 'red'];
// Font size by letter count, so that six wide capitals fit.
const FONT_SIZES = [20, 20, 15, 13, 11, 9, 8];

/**
 * A project's key, or a workspace's initial, on a gradient chosen from its letters. Decorative.
 * @param {{text: string}} props
 */
export function KeyTile({ text }) {
  const letters = Array.from(text);
  const codeSum = letters.reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  const fontSize = FONT_SIZES[letters.length];

  return (
    <Gradient
      aria-hidden
      name={GRADIENT_NAMES[codeSum % GRADIENT_NAMES.length]}
      style={styles.tile}>
      <Text
        weight="extrabold"
        color="onPrimary"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight: fontSize * 1.4 }}>
        {text}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
