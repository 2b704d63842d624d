import { StyleSheet } from 'react-native';

import { Badge, EmptyState, useAnnouncement } from '../ui';

/**
 * Says why a file has no preview. It scrolls, because the message can list many columns.
 * @param {{title: string, fileName: string, message: string}} props
 */
export function ImportRefusal({ title, fileName, message }) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState isScrollable icon="alert-triangle" title={title} message={message}>
      <Badge icon="file-text" label={fileName} style={styles.fileName} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fileName: { maxWidth: '100%' } });
