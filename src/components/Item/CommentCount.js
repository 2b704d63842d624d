import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../ui';

/** @param {{item: {commentCount: number}}} props Renders nothing for an item without comments. */
export function CommentCount({ item }) {
  const { t } = useTranslation('item');
  if (!item.commentCount) return null;
  return (
    <View
      role="img"
      aria-label={t('commentCount', { count: item.commentCount })}
      style={styles.row}>
      <Icon name="message-circle" size={12} color="secondaryText" />
      <Text variant="metadata" color="secondaryText">
        {item.commentCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
