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
            // Zooming needs more pixels than the screen has.
            allowDownscaling={false}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </Zoomable>
      )}
    </Screen>
  );
}
