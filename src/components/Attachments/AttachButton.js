import { useTranslation } from 'react-i18next';

import {
  checkAttachments,
  formatFileSize,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../../domain/attachments';
import { usePickFiles } from '../../hooks/usePickFiles';
import { ToneTile } from '../Item/ToneTile';
import { IconButton, MenuSheet, useOverlay } from '../ui';

const SIZE_LIMIT = formatFileSize(MAX_ATTACHMENT_BYTES);

/**
 * The paperclip. It offers a photo or a file, and checks the picked ones against the limits.
 * @param {object} props Also takes the props of IconButton.
 * @param {number} props.fileCount The files that the comment already has.
 * @param {(files: object[], refusal: string | null) => void} props.onPick Receives the accepted
 *   files, and why any others were not.
 */
export function AttachButton({ fileCount, onPick, ...props }) {
  const { t } = useTranslation('comments', { keyPrefix: 'attach' });
  const { openSheet } = useOverlay();
  const { pickPhotos, pickDocuments } = usePickFiles();
  const freeCount = MAX_ATTACHMENT_COUNT - fileCount;
  const excessMessage = t('excess', { count: MAX_ATTACHMENT_COUNT });

  function describeOversized(files) {
    const [{ name, sizeBytes }] = files;
    const size = formatFileSize(sizeBytes);
    return t('oversized', { count: files.length, name, size, limit: SIZE_LIMIT });
  }

  function handlePicked(files) {
    const { accepted, oversized, excess } = checkAttachments(files, fileCount);
    const refusals = [
      oversized.length > 0 && describeOversized(oversized),
      excess.length > 0 && excessMessage,
    ];
    onPick(accepted, refusals.filter(Boolean).join(' ') || null);
  }

  function handlePress() {
    if (freeCount <= 0) return onPick([], excessMessage);
    const options = [
      {
        title: t('photos'),
        subtitle: t('photosHint'),
        leading: <ToneTile icon="image" tone="amber" />,
        onPress: () => pickPhotos({ limit: freeCount }).then(handlePicked),
      },
      {
        title: t('documents'),
        subtitle: t('documentsHint'),
        leading: <ToneTile icon="file-text" tone="blue" />,
        onPress: () => pickDocuments({ multiple: true }).then(handlePicked),
      },
    ];
    const subtitle = t('limits', { count: MAX_ATTACHMENT_COUNT, size: SIZE_LIMIT });
    openSheet(<MenuSheet title={t('title')} subtitle={subtitle} options={options} />);
  }

  return (
    <IconButton
      variant="plain"
      icon="paperclip"
      label={t('button')}
      onPress={handlePress}
      {...props}
    />
  );
}
