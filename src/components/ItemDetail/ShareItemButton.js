import { useTranslation } from 'react-i18next';

import { formatItemLink } from '../../domain/itemLink';
import { useDevice } from '../../hooks/useDevice';
import { useItemKey } from '../../hooks/useProjectData';
import { IconButton } from '../ui';

/** Opens the share sheet with the item's key, title and `furlong://` link. */
export function ShareItemButton({ item }) {
  const { t } = useTranslation('comments');
  const { shareText } = useDevice();
  const itemKey = useItemKey(item);
  const link = formatItemLink({ projectId: item.projectId, itemId: item.id });
  return (
    <IconButton
      icon="share"
      label={t('shareItem')}
      onPress={() => shareText(`${itemKey} ${item.title}\n${link}`)}
    />
  );
}
