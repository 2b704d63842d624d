import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, IconButton, Text } from '../ui';

/** @param {{onCancel: () => void}} props */
export function EditHeader({ onCancel }) {
  const { t } = useTranslation('comments', { keyPrefix: 'composer' });
  return (
    <View style={styles.row}>
      <Icon name="edit-2" size={14} color="accent" />
      <Text variant="control" color="accent" style={styles.title}>
        {t('editing')}
      </Text>
      <IconButton
        variant="plain"
        icon="x"
        color="secondaryText"
        label={t('cancelEdit')}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.sm },
  title: { flex: 1 },
});
