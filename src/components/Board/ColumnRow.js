import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { COLUMN_GAP } from './boardColumns';

/**
 * Lays out CardColumns side by side. An absolute child covers exactly the columns.
 * @param {{hasBottomInset: boolean}} props Pass false while a bar under it covers the inset.
 */
export function ColumnRow({ hasBottomInset, children }) {
  const insets = useSafeAreaInsets();
  const marginBottom = Math.max(hasBottomInset ? insets.bottom : 0, spacing.sm);
  return <View style={[styles.row, { marginBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP, marginHorizontal: spacing.screen },
});
