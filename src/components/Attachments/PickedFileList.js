import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatFileSize, isImage } from '../../domain/attachments';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon, IconButton, Text } from '../ui';

/**
 * The files that the composer will send.
 * @param {{files: import('../../platform/files').PickedFile[], onRemove: (file) => void}} props
 */
export function PickedFileList({ files, onRemove }) {
  const { t } = useTranslation('comments');
  const styles = useStyles();
  if (files.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.list}
      contentContainerStyle={styles.content}>
      {files.map((file, index) => (
        <View key={`${index}:${file.uri}`} style={styles.chip}>
          <View aria-hidden style={styles.preview}>
            <Icon name={isImage(file) ? 'image' : 'file-text'} size={18} />
            {isImage(file) && <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />}
          </View>
          <View style={styles.texts}>
            <Text variant="smallCard" numberOfLines={1} ellipsizeMode="middle">
              {file.name}
            </Text>
            <Text variant="metadata" color="secondaryText">
              {formatFileSize(file.sizeBytes)}
            </Text>
          </View>
          <IconButton
            variant="plain"
            icon="x"
            color="secondaryText"
            label={t('attach.remove', { name: file.name })}
            onPress={() => onRemove(file)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs + 2,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  preview: {
    width: sizes.pill,
    height: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.smallCard,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  texts: { maxWidth: 132, marginLeft: spacing.sm },
}));
