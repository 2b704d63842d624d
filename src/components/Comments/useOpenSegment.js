import { useTranslation } from 'react-i18next';

import { isAppLink, parseItemLink } from '../../domain/itemLink';
import { useDevice } from '../../hooks/useDevice';
import { useOpenItemLink } from '../../hooks/useOpenItemLink';
import { useSyncClient } from '../../hooks/useSyncClient';
import { useLatestCallback, useOverlay } from '../ui';

/**
 * Returns a stable function that opens a link or an item key from a comment.
 * @param {(itemId: string) => void} onOpenItem
 * @returns {(segment: import('../../domain/commentText').CommentSegment) => void}
 */
export function useOpenSegment(onOpenItem) {
  const { t } = useTranslation('comments');
  const { openUrl } = useDevice();
  const { showToast } = useOverlay();
  const sync = useSyncClient();
  const openItemLink = useOpenItemLink();

  function openItemKey({ number, text }) {
    const item = sync.store.getState().view.items.list.find((other) => other.number === number);
    if (item) onOpenItem(item.id);
    else showToast({ message: t('unknownKey', { key: text.toUpperCase() }) });
  }

  return useLatestCallback((segment) => {
    if (segment.type === 'itemKey') openItemKey(segment);
    else if (isAppLink(segment.url)) openItemLink(parseItemLink(segment.url));
    else openUrl(segment.url).catch(() => showToast({ message: t('linkFailed') }));
  });
}
