import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemDetailBody } from '../components/ItemDetail/ItemDetailBody';
import { ItemMenuSheet } from '../components/ItemDetail/ItemMenuSheet';
import { MissingItem } from '../components/ItemDetail/MissingItem';
import { ShareItemButton } from '../components/ItemDetail/ShareItemButton';
import { ConnectionRow } from '../components/Project/ConnectionBanner';
import { IconButton, Screen, ScreenHeader, useOverlay } from '../components/ui';
import { useItem, useItemKey } from '../hooks/useProjectData';

export function ItemDetailScreen({ navigation, route }) {
  const { t } = useTranslation('item');
  const { openSheet } = useOverlay();
  const { itemId, commentId } = route.params;
  const item = useItem(itemId);
  const itemKey = useItemKey(item);
  const goBack = () => navigation.goBack();

  // Going back to an item that is already under this one keeps the stack from growing.
  const openItem = useCallback(
    (id) => {
      const previousRoute = navigation.getState().routes.at(-2);
      if (previousRoute?.params?.itemId === id) navigation.goBack();
      else navigation.push('ItemDetail', { itemId: id });
    },
    [navigation]
  );

  return (
    <Screen>
      <ScreenHeader
        title={item ? itemKey : t('detail.title')}
        subtitle={item && t(`common:type.${item.type}`)}
        onBack={goBack}
        actions={
          item && (
            <>
              <ShareItemButton item={item} />
              <IconButton
                icon="more-horizontal"
                label={t('common:more')}
                onPress={() => openSheet(<ItemMenuSheet itemId={itemId} onDelete={goBack} />)}
              />
            </>
          )
        }
      />
      <ConnectionRow />
      {item ? (
        <ItemDetailBody key={itemId} item={item} commentId={commentId} onOpenItem={openItem} />
      ) : (
        <MissingItem itemId={itemId} onBack={goBack} />
      )}
    </Screen>
  );
}
