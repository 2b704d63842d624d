import { StyleSheet, View } from 'react-native';

import { Text } from '../ui';

const BOX = { width: 160, height: 24 };
const ALIGNMENTS = {
  start: { offset: 0, alignItems: 'flex-start' },
  center: { offset: BOX.width / 2, alignItems: 'center' },
  end: { offset: BOX.width, alignItems: 'flex-end' },
};

/** Chart text has fixed room, so it scales less than other text. The summary carries the values. */
export function ChartText(props) {
  return (
    <Text
      variant="caption"
      weight="semibold"
      color="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      {...props}
    />
  );
}

/**
 * Text that is vertically centered on `y`, with its `align` edge at `x`.
 * @param {{x: number, y: number, align?: 'start'|'center'|'end'}} props Also takes the props of Text.
 */
export function ChartLabel({ x, y, align = 'center', ...props }) {
  const { offset, alignItems } = ALIGNMENTS[align];
  return (
    <View style={[styles.box, { left: x - offset, top: y - BOX.height / 2, alignItems }]}>
      <ChartText {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...BOX, position: 'absolute', justifyContent: 'center' },
});
