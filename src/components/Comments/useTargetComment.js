import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestCallback, useOverlay } from '../ui';

/**
 * Loads earlier pages until the comment `commentId` is in the thread, and tells the user if the
 * whole thread lacks it.
 * @param {string | undefined} commentId
 * @param {ReturnType<typeof import('../../hooks/useComments').useComments>} thread
 */
export function useTargetComment(commentId, { comments, query }) {
  const { t } = useTranslation('comments');
  const { showToast } = useOverlay();
  const isSettledRef = useRef(false);
  const isFound = comments.some(({ id }) => id === commentId);
  // A cached thread can be older than the comment, so only a fresh one shows that it is missing.
  const isFresh = query.isFetchedAfterMount && query.isSuccess && !query.isFetching;

  const continueSearch = useLatestCallback(() => {
    if (!commentId || isSettledRef.current || !(isFound || isFresh)) return;
    isSettledRef.current = isFound || !query.hasNextPage;
    if (!isSettledRef.current) query.fetchNextPage();
    else if (!isFound) showToast({ message: t('targetDeleted') });
  });
  useEffect(() => continueSearch(), [continueSearch, isFound, isFresh, query.dataUpdatedAt]);
}
