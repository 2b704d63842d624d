import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSyncClient } from '../../hooks/useSyncClient';
import { spacing } from '../../theme';
import { useRefreshControl } from '../ui';

export function AnalyticsScrollView({ children }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useSyncClient().refresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
