import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '../components/ui';
import { usePreference } from './usePreference';
import { useSyncClient } from './useSyncClient';

/**
 * Returns a function that opens an item in whichever project it is. A null link, which is what
 * `parseItemLink` returns for a damaged one, is reported to the user.
 * @param {string} [returnRouteName] A screen that Back still leads to after a change of project.
 * @returns {(link: import('../domain/itemLink').ItemLink | null) => void}
 */
export function useOpenItemLink(returnRouteName) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const sync = useSyncClient();
  const { showToast } = useOverlay();
  const [, setLastProjectId] = usePreference('lastProjectId', null);

  return useCallback(
    (link) => {
      if (!link) return showToast({ message: t('link.invalid') });
      const { projectId, ...params } = link;
      if (projectId === sync.store.getState().projectId) {
        return navigation.dispatch(StackActions.push('ItemDetail', params));
      }
      sync.openProject(projectId);
      setLastProjectId(projectId);
      const routes = [
        { name: 'Backlog' },
        ...(returnRouteName ? [{ name: returnRouteName }] : []),
        { name: 'ItemDetail', params },
      ];
      navigation.reset({ index: routes.length - 1, routes });
    },
    [navigation, returnRouteName, setLastProjectId, showToast, sync, t]
  );
}
