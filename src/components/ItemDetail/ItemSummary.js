import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncClient } from '../../hooks/useSyncClient';
import { useUnsavedTexts } from '../../hooks/useSyncState';
import { useTextDraft } from '../../hooks/useTextDraft';
import { spacing } from '../../theme';
import { UnsavedTextCard } from '../Sync/UnsavedTextCard';
import { Button, Card, Text } from '../ui';
import { DraftInput } from './DraftInput';
import { ItemFieldPills } from './ItemFieldPills';

const PREVIEW_LINE_COUNT = 8;
const MAX_EXPANDED_CHARACTERS = 800;
const MAX_EXPANDED_LINES = 14;

function isLongText(text) {
  return text.length > MAX_EXPANDED_CHARACTERS || text.split('\n').length > MAX_EXPANDED_LINES;
}

/**
 * The card of an item's editable fields, followed by any text of the user's that was not saved.
 * @param {object} props
 * @param {object} props.item
 * @param {import('react').Ref<View>} props.titleErrorRef Receives the title's error, if it has one.
 * @param {(isFocused: boolean) => void} props.onFocusChange
 */
export const ItemSummary = memo(function ItemSummary({ item, titleErrorRef, onFocusChange }) {
  const { t } = useTranslation('item');
  const sync = useSyncClient();
  const unsavedTexts = useUnsavedTexts(item.id);
  const drafts = {
    title: useTextDraft(item, 'title'),
    description: useTextDraft(item, 'description'),
  };
  const [isCollapsed, setIsCollapsed] = useState(() => isLongText(item.description));

  function editUnsavedText({ id, field, text }) {
    sync.discardUnsavedText(id);
    if (field === 'description') setIsCollapsed(false);
    drafts[field].changeText(text);
  }

  return (
    <>
      <Card style={styles.card}>
        <View>
          <DraftInput
            variant="title"
            label={t('text.title')}
            placeholder={t('text.title')}
            draft={drafts.title}
            errorRef={titleErrorRef}
            onFocusChange={onFocusChange}
            returnKeyType="done"
            blurOnSubmit
          />
          {isCollapsed ? (
            <>
              <Text color="secondaryText" numberOfLines={PREVIEW_LINE_COUNT}>
                {item.description}
              </Text>
              <Button
                variant="link"
                label={t('text.showAll')}
                onPress={() => setIsCollapsed(false)}
                style={styles.showAll}
              />
            </>
          ) : (
            <DraftInput
              variant="body"
              color="secondaryText"
              label={t('text.description')}
              placeholder={t('text.descriptionPlaceholder')}
              draft={drafts.description}
              style={styles.description}
              onFocusChange={onFocusChange}
            />
          )}
        </View>
        <ItemFieldPills item={item} />
      </Card>
      {unsavedTexts.map((unsavedText) => (
        <UnsavedTextCard key={unsavedText.id} unsavedText={unsavedText} onEdit={editUnsavedText} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  description: { marginTop: -6 },
  showAll: { alignSelf: 'flex-start' },
});
