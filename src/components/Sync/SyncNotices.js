import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSyncNotices, useUnsavedTexts } from '../../hooks/useSyncState';
import { useOverlay } from '../ui';
import { UnsavedTextsSheet } from './UnsavedTextsSheet';

const MAX_LABEL_LENGTH = 40;

/** A toast is short, so a long title must not push out the reason. */
function truncateLabel(label) {
  const letters = Array.from(label);
  if (letters.length <= MAX_LABEL_LENGTH) return label;
  return `${letters.slice(0, MAX_LABEL_LENGTH).join('').trimEnd()}…`;
}

/** Shows each notice from the sync client as a toast. */
export function SyncNotices() {
  const { t } = useTranslation('sync');
  const { openSheet, showToast } = useOverlay();
  const getErrorMessage = useErrorMessage();
  // The sheet lists the open project's text, and a notice can be about another project.
  const canReview = useUnsavedTexts().length > 0;

  function formatNotice({ type, label, updatedBy, discardedCount, code, status }) {
    const message = t(`notices.${type}`, {
      context: label ? undefined : 'unlabeled',
      label: label && truncateLabel(label),
      name: updatedBy ?? t('teammate'),
      reason: getErrorMessage({ code, status }),
    });
    if (!discardedCount) return message;
    return `${message} ${t('notices.discarded', { count: discardedCount })}`;
  }

  useSyncNotices((notice) => {
    const reviewAction = {
      actionLabel: t('unsaved.review'),
      onAction: () => openSheet(<UnsavedTextsSheet />),
    };
    const hasAction = notice.hasUnsavedText && canReview;
    showToast({ message: formatNotice(notice), ...(hasAction && reviewAction) });
  });

  return null;
}
