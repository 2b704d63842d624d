import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatItemKey } from '../../domain/itemKey';
import { useItem, useProject } from '../../hooks/useProjectData';
import { useSyncClient } from '../../hooks/useSyncClient';
import { spacing } from '../../theme';
import { Button, Card, Text, useOverlay } from '../ui';

/**
 * Text that the server did not store, with Retry and Discard. It can be selected and copied.
 * @param {{unsavedText: import('../../sync/unsavedTexts').UnsavedText}} props
 */
export function UnsavedTextCard({ unsavedText }) {
  const { id, itemId, field, text, reason, updatedBy } = unsavedText;
  const { t } = useTranslation('sync');
  const { confirm } = useOverlay();
  const sync = useSyncClient();
  const project = useProject();
  const item = useItem(itemId);
  const itemKey = item && formatItemKey(project.key, item.number);

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: t('unsaved.discardTitle'),
      message: t('unsaved.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) sync.discardUnsavedText(id);
  }

  return (
    <Card style={styles.card}>
      <Text variant="label" color="secondaryText">
        {[itemKey, t(`unsaved.fields.${field}`)].filter(Boolean).join(' · ')}
      </Text>
      <Text selectable variant="cardTitle" weight="semibold">
        {text}
      </Text>
      <Text variant="metadata" color="danger">
        {t(`unsaved.${reason}`, { name: updatedBy ?? t('teammate') })}
      </Text>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('common:discard')}
          onPress={handleDiscard}
          style={styles.action}
        />
        <Button
          isCompact
          label={t('common:retry')}
          onPress={() => sync.retryUnsavedText(id)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  action: { flex: 1 },
});
