import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isImage } from '../../domain/attachments';
import { useCommentActions } from '../../hooks/useCommentActions';
import { useUserServices } from '../../hooks/useUserServices';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { AttachmentTile } from './AttachmentTile';
import { UploadRow } from './UploadRow';

/**
 * A comment's images, then its other files, then this device's unfinished uploads.
 * @param {{comment: object, onLongPress: () => void}} props
 */
export function CommentFiles({ comment, onLongPress }) {
  const { t } = useTranslation('comments');
  const { cancelUpload, retryUpload } = useCommentActions();
  const { attachments } = comment;
  // An upload whose response was lost is already among the attachments.
  const isUnfinished = ({ id, commentId }) =>
    commentId === comment.id && !attachments.some((attachment) => attachment.id === id);
  const uploads = useStore(
    useUserServices().uploads.store,
    useShallow((state) => state.uploads.filter(isUnfinished))
  );

  if (attachments.length + uploads.length === 0) {
    if (comment.body !== '') return null;
    return (
      <Text color="secondaryText" style={styles.files}>
        {t('awaitingFiles')}
      </Text>
    );
  }

  const images = attachments.filter(isImage);
  return (
    <View style={styles.files}>
      {[...images, ...attachments.filter((file) => !isImage(file))].map((attachment) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          isLarge={images.length === 1}
          onLongPress={onLongPress}
        />
      ))}
      {uploads.map((upload) => (
        <View key={upload.id} style={styles.upload}>
          <UploadRow
            upload={upload}
            onCancel={() => cancelUpload(comment, upload.id)}
            onRetry={() => retryUpload(upload.id)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  files: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  upload: { width: '100%' },
});
