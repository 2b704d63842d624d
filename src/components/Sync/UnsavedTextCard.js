import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatItemKey } from '../../domain/itemKey';
import { TEXT_FIELD_RULES } from '../../domain/itemText';
import { useItem, useProject } from '../../hooks/useProjectData';
import { useSyncClient } from '../../hooks/useSyncClient';
import { spacing } from '../../theme';
import { Button, Card, Text, useOverlay } from '../ui';

/**
 * Text that the server did not store, with Retry and Discard. It can be selected and copied.
 * Invalid text cannot be retried; with `onEdit` it can be corrected.
 * @param {{unsavedText: import('../../sync/unsavedTexts').UnsavedText,
 *   onEdit?: (unsavedText: object) => void}} props
 */
export function UnsavedTextCard({ unsavedText, onEdit }) {
  const { id, itemId, field, text, reason, updatedBy, isCreate, rootId } = unsavedText;
  const { t } = useTranslation('sync');
  const { confirm } = useOverlay();
  const sync = useSyncClient();
  const project = useProject();
  const item = useItem(itemId);
  const itemKey = item && formatItemKey(project.key, item.number);
  const errorKey = itemId && TEXT_FIELD_RULES[field].validate(text);
  const isItemDeleted = reason === 'itemDeleted' || (itemId && !item && !isCreate && !rootId);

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
        {errorKey
          ? t(`common:validation.${errorKey}`)
          : t(`unsaved.${isItemDeleted ? 'itemDeleted' : reason}`, {
              name: updatedBy ?? t('teammate'),
            })}
      </Text>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('common:discard')}
          onPress={handleDiscard}
          style={styles.action}
        />
        {!errorKey && !isItemDeleted && (
          <Button
            isCompact
            label={t('common:retry')}
            onPress={() => sync.retryUnsavedText(id)}
            style={styles.action}
          />
        )}
        {errorKey && onEdit && (
          <Button
            isCompact
            label={t('common:edit')}
            onPress={() => onEdit(unsavedText)}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  action: { flex: 1 },
});
