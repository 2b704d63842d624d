import { isSameYear } from 'date-fns/isSameYear';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseComment } from '../../domain/commentText';
import { getFirstName } from '../../domain/names';
import { useDevice } from '../../hooks/useDevice';
import { useMember, useMembers, useProject } from '../../hooks/useProjectData';
import { useIsOnline, useIsPending } from '../../hooks/useSyncState';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { formatAge } from '../Activity/formatAge';
import { CommentFiles } from '../Attachments/CommentFiles';
import { createActionProps } from '../Board/createActionProps';
import { MemberAvatar } from '../Item/MemberAvatar';
import { MenuSheet, Text, Touchable, useOverlay } from '../ui';
import { CommentBody, isOpenable } from './CommentBody';
import { useCommentOptions } from './useCommentOptions';

/** Returns what follows the author's name: the time or the delivery state, and the edit mark. */
function useCommentStatus({ id, createdAt, editedAt }, now) {
  const { t } = useTranslation('comments');
  const isPending = useIsPending(id);
  const isOnline = useIsOnline();
  const time = formatAge(
    t,
    createdAt,
    now,
    isSameYear(createdAt, now) ? 'd MMM, HH:mm' : 'd MMM y'
  );
  const delivery = t(isOnline ? 'sending' : 'queued');
  return [isPending ? delivery : time, ...(editedAt ? [t('edited')] : [])];
}

/**
 * @param {object} props
 * @param {object} props.comment
 * @param {number} props.now
 * @param {boolean} props.isHighlighted
 * @param {(comment: object) => void} props.onEdit
 * @param {(segment: object) => void} props.onOpenSegment
 * @param {import('react').Ref<View>} [props.rowRef]
 */
export const CommentRow = memo(function CommentRow(props) {
  const { comment, now, isHighlighted, onEdit, onOpenSegment, rowRef } = props;
  const { t } = useTranslation('comments');
  const styles = useStyles();
  const { haptics } = useDevice();
  const { openSheet } = useOverlay();
  const projectKey = useProject()?.key;
  const members = useMembers();
  const authorName = useMember(comment.authorId)?.displayName ?? comment.authorName ?? '';
  const status = useCommentStatus(comment, now);
  const options = useCommentOptions(comment, onEdit);
  const segments = useMemo(
    () => parseComment(comment, { projectKey, members }),
    [comment, projectKey, members]
  );

  function openMenu() {
    haptics.lift();
    openSheet(<MenuSheet title={t('menu.title')} subtitle={comment.body} options={options} />);
  }

  const actionProps = createActionProps([
    ...options.map(({ title, onPress }) => ({ label: title, onPress })),
    ...segments.filter(isOpenable).map((segment) => ({
      label: t('openLink', segment),
      onPress: () => onOpenSegment(segment),
    })),
  ]);

  return (
    <View ref={rowRef} collapsable={false} style={styles.row}>
      <MemberAvatar userId={comment.authorId} fallbackName={authorName} size={32} />
      <View style={[styles.bubble, isHighlighted && styles.highlighted]}>
        <Touchable
          role="article"
          label={[authorName, ...status, comment.body].join(', ')}
          aria-selected={isHighlighted}
          onLongPress={openMenu}
          style={styles.texts}
          {...actionProps}>
          <Text variant="metadata" color="secondaryText">
            <Text variant="metadata" weight="extrabold">
              {getFirstName(authorName)}
            </Text>
            {status.map((part) => ` · ${part}`).join('')}
          </Text>
          <CommentBody segments={segments} onOpenSegment={onOpenSegment} onLongPress={openMenu} />
        </Touchable>
        <CommentFiles comment={comment} onLongPress={openMenu} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  bubble: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  highlighted: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1.5px ${colors.primary}` },
  texts: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 1,
  },
}));
