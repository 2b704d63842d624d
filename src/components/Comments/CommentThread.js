import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useCommentActions } from '../../hooks/useCommentActions';
import { useCommentEdit } from '../../hooks/useCommentDraft';
import { COMMENT_PAGE_SIZE, useComments } from '../../hooks/useComments';
import { useNow } from '../../hooks/useNow';
import { useUnsavedTexts } from '../../hooks/useSyncState';
import { spacing } from '../../theme';
import { UnsavedTextCard } from '../Sync/UnsavedTextCard';
import { Text, useLatestCallback } from '../ui';
import { CommentRow } from './CommentRow';
import { ThreadStatus } from './ThreadStatus';
import { useConfirmDiscardEdit } from './useConfirmDiscardEdit';
import { useOpenSegment } from './useOpenSegment';
import { useTargetComment } from './useTargetComment';

const ROW_GAP = spacing.sm + 2;

const RowSeparator = () => <View style={styles.separator} />;

/** Returns the refused text of new comments on the item, and of edits to `comments`. */
function useUnsavedComments(itemId, comments) {
  const belongsToThread = ({ targetId, fields }) =>
    fields.itemId === itemId || comments.some(({ id }) => id === targetId);
  return useUnsavedTexts().filter(({ drafts }) => belongsToThread(drafts[0]));
}

/**
 * An item's comments, oldest first.
 * @param {object} props
 * @param {object} props.item
 * @param {string} [props.targetId] A comment to load and highlight.
 * @param {import('react').Ref<View>} props.targetRef Receives that comment's row.
 * @param {(itemId: string) => void} props.onOpenItem
 */
export const CommentThread = memo(function CommentThread(props) {
  const { item, targetId, targetRef, onOpenItem } = props;
  const { t } = useTranslation('comments');
  const now = useNow();
  const { comments, query } = useComments(item);
  const { countFiles } = useCommentActions();
  const [edit, setEdit] = useCommentEdit(item.id);
  const confirmDiscardEdit = useConfirmDiscardEdit();
  const openSegment = useOpenSegment(onOpenItem);
  const unsavedTexts = useUnsavedComments(item.id, comments);
  useTargetComment(targetId, { comments, query });

  const beginEdit = useLatestCallback(async (comment) => {
    const { id, body, mentions } = comment;
    if (!(await confirmDiscardEdit(edit))) return;
    const original = { id, body, fileCount: countFiles(comment) };
    setEdit({ text: body, pickedIds: mentions, files: [], original });
  });

  const isComplete = query.isSuccess && !query.hasNextPage;
  const count = isComplete ? comments.length : Math.max(item.commentCount, comments.length);
  const highlightedId = edit?.original.id ?? targetId;
  const targetIndex = comments.findIndex(({ id }) => id === targetId);

  const renderComment = ({ item: comment }) => (
    <CommentRow
      rowRef={comment.id === targetId ? targetRef : undefined}
      comment={comment}
      now={now}
      isHighlighted={comment.id === highlightedId}
      onEdit={beginEdit}
      onOpenSegment={openSegment}
    />
  );

  return (
    <View style={styles.thread}>
      <Text role="heading" variant="label" color="secondaryText">
        {t('heading', { count })}
      </Text>
      <ThreadStatus query={query} storedCount={item.commentCount} visibleCount={comments.length} />
      {comments.length > 0 && (
        // Nested in the screen's list, it does not scroll and is virtualized by that list's offset.
        <FlatList
          data={comments}
          renderItem={renderComment}
          ItemSeparatorComponent={RowSeparator}
          // The initial rows stay mounted, and the target must be mounted to be measured.
          initialNumToRender={Math.max(COMMENT_PAGE_SIZE, targetIndex + 1)}
          windowSize={5}
          removeClippedSubviews={false}
        />
      )}
      {unsavedTexts.map((unsavedText) => (
        <UnsavedTextCard key={unsavedText.id} unsavedText={unsavedText} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  thread: { gap: ROW_GAP, marginTop: spacing.lg, paddingHorizontal: spacing.screen },
  separator: { height: ROW_GAP },
});
