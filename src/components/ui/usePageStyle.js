import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

/** Returns the content container style of a scrolling page of cards. */
export function usePageStyle() {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: insets.bottom + spacing.lg,
  };
}
