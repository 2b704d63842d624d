import { useTranslation } from 'react-i18next';

import { useOpenItem } from '../../hooks/useOpenItem';
import { ActivityFeed } from '../Activity/ActivityFeed';
import { IconButton, ScreenHeader } from '../ui';

/**
 * The content of the activity panel, whether it is docked or slides over the screen.
 * @param {{filter: object, subtitle?: string, isDocked?: boolean, onClose: () => void}} props
 */
export function ActivityPanel({ filter, subtitle, isDocked, onClose }) {
  const { t } = useTranslation('navigation');
  const openItem = useOpenItem();

  function handleOpenItem(itemId) {
    if (!isDocked) onClose();
    openItem(itemId);
  }

  return (
    <>
      <ScreenHeader
        title={t('activity.title')}
        subtitle={subtitle}
        actions={<IconButton icon="x" label={t('activity.close')} onPress={onClose} />}
      />
      <ActivityFeed filter={filter} onOpenItem={handleOpenItem} />
    </>
  );
}
