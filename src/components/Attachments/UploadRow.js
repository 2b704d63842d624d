import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatFileSize, MAX_ATTACHMENT_BYTES } from '../../domain/attachments';
import { spacing, useTheme } from '../../theme';
import { IconButton, ProgressBar, Text } from '../ui';
import { FileRow } from './FileRow';

const PERMANENT_ERROR_CODES = ['payload_too_large', 'too_many_attachments', 'file_missing'];

/**
 * @param {{upload: import('../../session/createUploadQueue').Upload, onCancel: () => void,
 *   onRetry: () => void}} props
 */
export function UploadRow({ upload: { file, progress, error }, onCancel, onRetry }) {
  const { t } = useTranslation('comments', { keyPrefix: 'upload' });
  const { colors } = useTheme();
  const { name, mimeType } = file;
  const isPermanent = PERMANENT_ERROR_CODES.includes(error?.code);

  const detail = error ? (
    <Text role="alert" variant="metadata" color="danger">
      {t(isPermanent ? error.code : 'failed', { limit: formatFileSize(MAX_ATTACHMENT_BYTES) })}
    </Text>
  ) : (
    <ProgressBar ratio={progress} label={t('progress', { name })} barColor={colors.primary} />
  );

  return (
    <FileRow name={name} mimeType={mimeType} detail={detail}>
      <View style={styles.actions}>
        {!error && (
          <Text aria-hidden variant="metadata" color="secondaryText" style={styles.percent}>
            {t('percent', { percent: Math.floor(progress * 100) })}
          </Text>
        )}
        {error && !isPermanent && (
          <IconButton
            variant="plain"
            icon="refresh-cw"
            color="accent"
            label={t('retry', { name })}
            onPress={onRetry}
          />
        )}
        <IconButton
          variant="plain"
          icon="x"
          color="secondaryText"
          label={t('cancel', { name })}
          onPress={onCancel}
        />
      </View>
    </FileRow>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  percent: { minWidth: 32, textAlign: 'right' },
});
