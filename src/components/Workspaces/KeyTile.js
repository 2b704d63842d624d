import { StyleSheet } from 'react-native';

import { getDefaultColorIndex } from '../../domain/members';
import { radius, sizes } from '../../theme';
import { Gradient, Text } from '../ui';

const GRADIENT_NAMES = ['brand', 'blue', 'red'];
const FONT_SIZES_BY_LENGTH = { 1: 20, 2: 15, 3: 13, 4: 10, 5: 12, 6: 12 };
const MAX_SINGLE_LINE_LENGTH = 4;
const WRAPPED_LINE_LENGTH = 3;

function wrapKey(key) {
  if (key.length <= MAX_SINGLE_LINE_LENGTH) return key;
  return `${key.slice(0, WRAPPED_LINE_LENGTH)}\n${key.slice(WRAPPED_LINE_LENGTH)}`;
}

/**
 * A project's key, or a workspace's initial, on a gradient chosen from its letters. Decorative.
 * @param {{text: string, size?: number}} props
 */
export function KeyTile({ text, size = sizes.touchTarget }) {
  const scale = size / sizes.touchTarget;
  const fontSize = FONT_SIZES_BY_LENGTH[Array.from(text).length] * scale;

  return (
    <Gradient
      aria-hidden
      name={GRADIENT_NAMES[getDefaultColorIndex(text, GRADIENT_NAMES.length)]}
      style={[styles.tile, { width: size, height: size, borderRadius: radius.control * scale }]}>
      <Text
        weight="extrabold"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25, textAlign: 'center' }}>
        {wrapKey(text)}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
