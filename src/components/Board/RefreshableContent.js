import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useSyncClient } from '../../hooks/useSyncClient';
import { useRefreshControl } from '../ui';

/** Lets the empty state of a board scroll at large font sizes, and pull to refresh. */
export function RefreshableContent({ children }) {
  const refreshControl = useRefreshControl(useSyncClient().refresh);
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
