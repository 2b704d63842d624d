import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { Text } from './Text';

/**
 * The root of an element passed to `openSheet`. It scrolls when it is taller than the screen.
 * @param {{title: string, subtitle?: string, children: import('react').ReactNode}} props
 */
export function SheetContent({ title, subtitle, children }) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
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
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  header: { marginBottom: spacing.sm },
});
