import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { validateComment } from '../../domain/validation';
import { useCommentActions } from '../../hooks/useCommentActions';
import { useCommentDraft } from '../../hooks/useCommentDraft';
import { useIsOnline } from '../../hooks/useSyncState';
import { radius, spacing } from '../../theme';
import { AttachButton } from '../Attachments/AttachButton';
import { PickedFileList } from '../Attachments/PickedFileList';
import { IconButton, InlineError, KeyboardBar, Text } from '../ui';
import { CommentInput } from './CommentInput';
import { EditHeader } from './EditHeader';
import { MentionPicker } from './MentionPicker';
import { useConfirmDiscardEdit } from './useConfirmDiscardEdit';
import { useMentionInput } from './useMentionInput';

/** Focuses the input when an edit begins, but not for one that was stored before this mount. */
function useFocusOnEdit(inputRef, editedId) {
  const previousIdRef = useRef(editedId);
  useEffect(() => {
    if (editedId && editedId !== previousIdRef.current) inputRef.current?.focus();
    previousIdRef.current = editedId;
  }, [inputRef, editedId]);
}

/**
 * Writes a new comment or edits one. Mount it as the last child of the screen's column.
 * @param {{itemId: string, onCompose: () => void}} props `onCompose` is called when the user starts
 *   or sends a new comment.
 */
export function CommentComposer({ itemId, onCompose }) {
  const { t } = useTranslation('comments');
  const isOnline = useIsOnline();
  const { createComment, updateComment } = useCommentActions();
  const { draft, updateDraft, clearDraft } = useCommentDraft(itemId);
  const { suggestions, pickMember, inputProps } = useMentionInput(draft, updateDraft);
  const confirmDiscardEdit = useConfirmDiscardEdit();
  const inputRef = useRef(null);
  const [refusal, setRefusal] = useState(null);
  const { text, files, original } = draft;
  useFocusOnEdit(inputRef, original?.id);

  const storedFileCount = original?.fileCount ?? 0;
  const errorKey = validateComment(text);
  // The server refuses to empty the text of a comment before its first file has arrived.
  const hasContent = text.trim() !== '' || (original ? storedFileCount : files.length) > 0;

  function handleSend() {
    if (original) updateComment(original, draft);
    else createComment(itemId, draft);
    clearDraft();
    setRefusal(null);
    if (!original) onCompose();
  }

  function handlePickFiles(pickedFiles, message) {
    updateDraft({ files: [...files, ...pickedFiles] });
    setRefusal(message);
  }

  function handleRemoveFile(file) {
    updateDraft({ files: files.filter((other) => other !== file) });
    setRefusal(null);
  }

  function handlePickMember(member) {
    inputRef.current?.focus();
    pickMember(member);
  }

  async function handleCancelEdit() {
    if (await confirmDiscardEdit(draft)) clearDraft();
  }

  return (
    <>
      <MentionPicker members={suggestions} onPick={handlePickMember} />
      <KeyboardBar>
        {original && <EditHeader onCancel={handleCancelEdit} />}
        <PickedFileList files={files} onRemove={handleRemoveFile} />
        <InlineError message={errorKey ? t(`common:validation.${errorKey}`) : refusal} />
        <View style={styles.row}>
          <AttachButton
            fileCount={storedFileCount + files.length}
            isDisabled={!isOnline}
            onPick={handlePickFiles}
            style={styles.attach}
          />
          <CommentInput
            ref={inputRef}
            isInvalid={errorKey !== null}
            onFocus={original ? undefined : onCompose}
            {...inputProps}
          />
          <IconButton
            variant="primary"
            icon={original ? 'check' : 'arrow-up'}
            label={t(original ? 'composer.save' : 'composer.send')}
            isDisabled={!hasContent || errorKey !== null}
            onPress={handleSend}
            style={styles.send}
          />
        </View>
        {!isOnline && (
          <Text variant="metadata" color="secondaryText">
            {t('attach.offline')}
          </Text>
        )}
      </KeyboardBar>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  attach: { marginLeft: -spacing.sm },
  send: { marginLeft: spacing.sm, borderRadius: radius.round },
});
