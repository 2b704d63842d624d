import { useTranslation } from 'react-i18next';

import { useOverlay } from '../components/ui';
import { listCommentDrafts } from '../session/commentDrafts';
import { useSession } from './useSession';
import { useSyncStore } from './useSyncClient';
import { useUserServices } from './useUserServices';

/** Returns a function that says what signing out would lose, and signs out if confirmed. */
export function useConfirmSignOut() {
  const { t } = useTranslation('auth', { keyPrefix: 'signOut' });
  const { confirm } = useOverlay();
  const { signOut } = useSession();
  const { sync, uploads, preferenceStore } = useUserServices();
  const unsavedTextCount = useSyncStore((state) => state.unsavedTexts.length);

  return async () => {
    const uploadCount = uploads.store.getState().uploads.length;
    const draftCount = listCommentDrafts(preferenceStore).length;
    const count = sync.getPendingCount() + unsavedTextCount + uploadCount + draftCount;
    const isConfirmed = await confirm(
      count === 0
        ? { title: t('title'), message: t('message'), confirmLabel: t('action') }
        : {
            title: t('pendingTitle', { count }),
            message: t('pendingMessage', { count }),
            confirmLabel: t('discard'),
            isDestructive: true,
          }
    );
    if (isConfirmed) await signOut();
  };
}
