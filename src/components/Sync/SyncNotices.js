import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSyncClient } from '../../hooks/useSyncClient';
import { useSyncNotices, useUnsavedTexts } from '../../hooks/useSyncState';
import { useOverlay } from '../ui';
import { NoticesSheet } from './NoticesSheet';
import { UnsavedTextsSheet } from './UnsavedTextsSheet';

const MAX_LABEL_LENGTH = 40;
// A toast replaces the one before it, which cannot have been read in less time than this.
const BURST_INTERVAL_MS = 4000;

/** A toast is short, so a long title must not push out the reason. */
function truncateLabel(label) {
  const letters = Array.from(label);
  if (letters.length <= MAX_LABEL_LENGTH) return label;
  return `${letters.slice(0, MAX_LABEL_LENGTH).join('').trimEnd()}…`;
}

/** ProjectStatusGate reports the open project's removal, and a toast would cover its button. */
function isRedundant({ type, projectId, discardedCount }, openProjectId) {
  return type === 'projectRemoved' && projectId === openProjectId && discardedCount === 0;
}

/** Shows each notice from the sync client as a toast, and a burst of them as one. */
export function SyncNotices() {
  const { t } = useTranslation('sync');
  const { openSheet, showToast } = useOverlay();
  const { store } = useSyncClient();
  const getErrorMessage = useErrorMessage();
  const burstRef = useRef({ messages: [], endsAt: 0 });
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

  /** Returns the different messages of the burst that `message` joins or starts. */
  function addToBurst(message) {
    const { messages, endsAt } = burstRef.current;
    const now = Date.now();
    const burstMessages = Array.from(new Set([...(now < endsAt ? messages : []), message]));
    burstRef.current = { messages: burstMessages, endsAt: now + BURST_INTERVAL_MS };
    return burstMessages;
  }

  useSyncNotices((notice) => {
    if (isRedundant(notice, store.getState().projectId)) return;
    const buildReviewAction = (sheet) => ({
      actionLabel: t('unsaved.review'),
      onAction: () => openSheet(sheet),
    });
    const messages = addToBurst(formatNotice(notice));
    if (messages.length > 1) {
      const message = t('burst.toast', { count: messages.length });
      showToast({ message, ...buildReviewAction(<NoticesSheet messages={messages} />) });
    } else {
      const hasAction = notice.hasUnsavedText && canReview;
      showToast({
        message: messages[0],
        ...(hasAction && buildReviewAction(<UnsavedTextsSheet />)),
      });
    }
  });

  return null;
}
