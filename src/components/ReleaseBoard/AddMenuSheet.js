import { useTranslation } from 'react-i18next';

import { TYPE_APPEARANCE } from '../Item/itemAppearance';
import { ToneTile } from '../Item/ToneTile';
import { MenuSheet, useOverlay } from '../ui';
import { AddItemsSheet } from './AddItemsSheet';

/** @param {{release: object, onCreate: (type: 'story' | 'issue') => void}} props */
export function AddMenuSheet({ release, onCreate }) {
  const { t } = useTranslation('release');
  const { openSheet } = useOverlay();
  const options = [
    {
      title: t('add.existing'),
      subtitle: t('add.existingHint'),
      icon: 'list',
      onPress: () => openSheet(<AddItemsSheet releaseId={release.id} />),
    },
    ...['story', 'issue'].map((type) => ({
      title: t(`add.${type}`),
      leading: <ToneTile {...TYPE_APPEARANCE[type]} />,
      onPress: () => onCreate(type),
    })),
  ];
  return <MenuSheet title={t('add.title', { name: release.name })} options={options} />;
}
