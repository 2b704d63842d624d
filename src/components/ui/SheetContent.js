import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../theme';
import { Text } from './Text';

const TOOLBAR_INDICES = [1];

/**
 * The root of an element passed to `openSheet`. It scrolls when it is taller than the screen.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {import('react').ReactNode} [props.toolbar] Stays in view while `children` scroll.
 * @param {import('react').ReactNode} props.children
 */
export function SheetContent({ title, subtitle, toolbar, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={toolbar ? TOOLBAR_INDICES : undefined}>
      <View style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="metadata" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  toolbar: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
}));
