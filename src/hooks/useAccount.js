import { useEffect } from 'react';

import { useDevice } from './useDevice';
import { useCurrentMember } from './useProjectData';
import { useSession } from './useSession';
import { useUserServices } from './useUserServices';

/** Returns the user as a member of the open project, or without one, with no `role`. */
export function useProfile() {
  const { user } = useSession();
  return useCurrentMember() ?? { ...user, userId: user.id };
}

/** Fetches the user's profile on mount. Without an open project, no sync keeps it current. */
export function useRefreshProfile() {
  const { api, updateUser } = useUserServices();
  useEffect(() => {
    let isMounted = true;
    api.account
      .fetch()
      .then((user) => isMounted && updateUser(user))
      // The stored profile stays on screen.
      .catch(() => {});
    return () => {
      isMounted = false;
    };
  }, [api, updateUser]);
}

/** Each action needs a connection, rejects with the failure, and resolves once it is shown. */
export function useAccountActions() {
  const { api, sync, updateUser, signOut } = useUserServices();
  const { files } = useDevice();

  async function saveProfile(request) {
    await updateUser(await request);
    await sync.refresh();
  }

  return {
    updateDisplayName: (displayName) => saveProfile(api.account.update({ displayName })),
    uploadPhoto: (photo) => saveProfile(api.account.uploadAvatar(files.toFormPart(photo))),
    removePhoto: () => saveProfile(api.account.update({ avatarUrl: null })),
    changePassword: api.account.changePassword,

    async deleteAccount(password) {
      await api.account.delete(password);
      await signOut();
    },
  };
}
