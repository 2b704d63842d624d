import { ScrollView, StyleSheet } from 'react-native';

import { Badge, EmptyState } from '../ui';
import { useAnnouncement } from './useAnnouncement';

/**
 * Says why a file has no preview. It scrolls, because the message can list many columns.
 * @param {{title: string, fileName: string, message: string}} props
 */
export function ImportRefusal({ title, fileName, message }) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon="alert-triangle" title={title} message={message}>
        <Badge icon="file-text" label={fileName} style={styles.fileName} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, fileName: { maxWidth: '100%' } });
