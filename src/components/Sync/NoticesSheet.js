import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card, Icon, SheetContent, Text } from '../ui';

/**
 * Lists sync notices that arrived too close together to be read as toasts.
 * @param {{messages: string[]}} props
 */
export function NoticesSheet({ messages }) {
  const { t } = useTranslation('sync');
  return (
    <SheetContent title={t('burst.title')}>
      {messages.map((message) => (
        <Card key={message} style={styles.card}>
          <Icon name="alert-circle" size={18} color="accent" />
          <Text style={styles.message}>{message}</Text>
        </Card>
      ))}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
