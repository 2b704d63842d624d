import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '../../theme';

/**
 * A bar at the bottom of a screen that grows with the keyboard, so the list before it shrinks.
 * Make it the last child of the screen's column.
 * @param {{children: import('react').ReactNode}} props
 */
export function KeyboardBar({ children }) {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  // `height` is the keyboard's translation: zero when closed and negative when open.
  const { height } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({ height: Math.max(-height.value, bottomInset) }));
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
      <Animated.View style={spacerStyle} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
    backgroundColor: colors.card,
    boxShadow: `0px -1px 0px ${colors.border}`,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
}));
