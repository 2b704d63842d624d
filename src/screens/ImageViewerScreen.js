import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAttachment } from '../components/Attachments/useAttachment';
import { Zoomable } from '../components/Attachments/Zoomable';
import { MissingItem } from '../components/ItemDetail/MissingItem';
import { ErrorState, IconButton, Screen, ScreenHeader } from '../components/ui';
import { formatFileSize } from '../domain/attachments';
import { useProjectStatus } from '../hooks/useProjectData';

export function ImageViewerScreen({ navigation, route }) {
  const { t } = useTranslation('comments');
  const { attachment } = route.params;
  const { imageSource, isDownloading, shareAttachment } = useAttachment(attachment);
  const [hasFailed, setHasFailed] = useState(false);
  const projectStatus = useProjectStatus();

  if (projectStatus === 'removed') {
    return (
      <Screen>
        <MissingItem onBack={() => navigation.popToTop()} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={attachment.fileName}
        subtitle={formatFileSize(attachment.sizeBytes)}
        onBack={() => navigation.goBack()}
        actions={
          <IconButton
            icon="share"
            label={t('file.share')}
            isDisabled={isDownloading}
            onPress={shareAttachment}
          />
        }
      />
      {hasFailed ? (
        <ErrorState message={t('file.imageFailed')} onRetry={() => setHasFailed(false)} />
      ) : (
        <Zoomable>
          <Image
            accessible
            accessibilityLabel={attachment.fileName}
            source={imageSource}
            contentFit="contain"
            onError={() => setHasFailed(true)}
            style={styles.image}
          />
        </Zoomable>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The image is decoded at its layout size, so twice the frame's keeps a zoom sharp. At its full
  // size, a 50-megapixel photo is a larger bitmap than Android can draw, which crashes the app.
  image: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
