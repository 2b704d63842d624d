import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { formatFileSize, isImage } from '../../domain/attachments';
import { createStyles, radius, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { FileRow } from './FileRow';
import { useAttachment } from './useAttachment';

/**
 * An image's thumbnail, which opens it full screen, or a file's row, which opens the share sheet.
 * An image that cannot be drawn becomes a row.
 * @param {{attachment: object, isLarge: boolean, onLongPress: () => void}} props
 */
export function AttachmentTile({ attachment, isLarge, onLongPress }) {
  const { t } = useTranslation('comments');
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { imageSource, isDownloading, shareAttachment } = useAttachment(attachment);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const size = formatFileSize(attachment.sizeBytes);
  const label = t('file.open', { name: attachment.fileName, size });

  if (isImage(attachment) && !hasImageFailed) {
    return (
      <Touchable
        label={label}
        onPress={() => navigation.navigate('ImageViewer', { attachment })}
        onLongPress={onLongPress}
        style={[styles.thumbnail, isLarge && styles.largeThumbnail]}>
        <Icon name="image" color="secondaryText" />
        <Image
          source={imageSource}
          contentFit="cover"
          onError={() => setHasImageFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
    );
  }

  return (
    <Touchable
      label={label}
      aria-busy={isDownloading}
      onPress={shareAttachment}
      onLongPress={onLongPress}
      style={styles.file}>
      <FileRow name={attachment.fileName} mimeType={attachment.mimeType}>
        {isDownloading ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Text variant="metadata" color="secondaryText">
            {size}
          </Text>
        )}
      </FileRow>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    width: 84,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.smallCard,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  largeThumbnail: { width: '100%', maxWidth: 320, aspectRatio: 16 / 9 },
  file: { width: '100%' },
}));
