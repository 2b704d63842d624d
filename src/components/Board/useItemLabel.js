import { useTranslation } from 'react-i18next';

import { useItemKey } from '../../hooks/useProjectData';

/** Returns what a screen reader says for an item on a board. */
export function useItemLabel(item) {
  const { t } = useTranslation('board');
  return t('cardLabel', {
    type: t(`common:type.${item.type}`),
    key: useItemKey(item),
    title: item.title,
    status: t(`common:status.${item.status}`),
  });
}
