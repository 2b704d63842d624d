import { useTranslation } from 'react-i18next';

import { RefreshableContent } from '../Board/RefreshableContent';
import { EmptyState, useOverlay } from '../ui';
import { AddItemsSheet } from './AddItemsSheet';

export function EmptyReleaseState({ release }) {
  const { t } = useTranslation('release');
  const { openSheet } = useOverlay();
  const addAction = {
    label: t('add.existing'),
    icon: 'list',
    onPress: () => openSheet(<AddItemsSheet releaseId={release.id} />),
  };
  return (
    <RefreshableContent>
      <EmptyState
        icon="flag"
        title={t(`emptyBoard.${release.state}.title`)}
        message={t(`emptyBoard.${release.state}.message`)}
        action={release.state === 'open' ? addAction : undefined}
      />
    </RefreshableContent>
  );
}
