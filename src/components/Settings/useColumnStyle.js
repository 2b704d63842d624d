import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';

/** Returns the content container style of a centered, scrolling column of cards. */
export function useColumnStyle() {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: insets.bottom + spacing.lg,
  };
}
