import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { useSyncClient } from '../../hooks/useSyncClient';
import { spacing } from '../../theme';
import { useRefreshControl } from '../ui';
import { CommentComposer } from './CommentComposer';
import { CommentThread } from './CommentThread';
import { useThreadScroll } from './useThreadScroll';

/**
 * An item's comments and their composer, in a column that scrolls by itself.
 * @param {{item: object, commentId?: string, onOpenItem: (itemId: string) => void}} props
 *   `commentId` is a comment to scroll to.
 */
export function CommentPane({ item, commentId, onOpenItem }) {
  const listRef = useRef(null);
  const { frameProps, targetRef, scrollToAnchor, followEnd } = useThreadScroll(listRef);
  const refreshControl = useRefreshControl(useSyncClient().refresh);
  return (
    <>
      <View style={styles.frame} {...frameProps}>
        {/* Not a ScrollView, because the thread's list is virtualized only inside another list. */}
        <FlatList
          ref={listRef}
          data={null}
          refreshControl={refreshControl}
          onContentSizeChange={scrollToAnchor}
          onLayout={scrollToAnchor}
          keyboardShouldPersistTaps="handled"
          removeClippedSubviews={false}
          contentContainerStyle={styles.content}
          ListFooterComponent={
            <CommentThread
              item={item}
              targetId={commentId}
              targetRef={targetRef}
              onOpenItem={onOpenItem}
            />
          }
        />
      </View>
      <CommentComposer itemId={item.id} onCompose={followEnd} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: spacing.lg },
});
