import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme';

/** The ground of a screen, inside the top and side insets. Content handles the bottom inset. */
export function Screen({ style, ...props }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
