import { useTranslation } from 'react-i18next';

import { formatItemLink } from '../../domain/itemLink';
import { useCommentActions } from '../../hooks/useCommentActions';
import { useDevice } from '../../hooks/useDevice';
import { useCurrentMember } from '../../hooks/useProjectData';
import { useOverlay } from '../ui';

/**
 * Returns what the user may do with `comment`, as the options of a MenuSheet.
 * @param {(comment: object) => void} onEdit
 */
export function useCommentOptions(comment, onEdit) {
  const { t } = useTranslation('comments');
  const device = useDevice();
  const { confirm, showToast } = useOverlay();
  const { deleteComment } = useCommentActions();
  const member = useCurrentMember();
  const isAuthor = comment.authorId === member?.userId;

  async function copyText(text) {
    await device.copyText(text);
    showToast({ message: t('menu.copied') });
  }

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteComment(comment.id);
  }

  return [
    isAuthor && { title: t('common:edit'), icon: 'edit-2', onPress: () => onEdit(comment) },
    comment.body !== '' && {
      title: t('menu.copy'),
      icon: 'copy',
      onPress: () => copyText(comment.body),
    },
    {
      title: t('menu.copyLink'),
      icon: 'link',
      onPress: () => copyText(formatItemLink({ ...comment, commentId: comment.id })),
    },
    (isAuthor || member?.role === 'admin') && {
      title: t('common:delete'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: confirmDelete,
    },
  ].filter(Boolean);
}
