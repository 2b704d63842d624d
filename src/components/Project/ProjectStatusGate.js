import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenBoard } from '../../hooks/useOpenBoard';
import { usePreference } from '../../hooks/usePreference';
import { useProjectStatus } from '../../hooks/useProjectData';
import { useSyncClient } from '../../hooks/useSyncClient';
import { EmptyState, ErrorState, SkeletonList } from '../ui';

const SKELETON_DELAY_MS = 200;

/** A cached project is ready sooner, and a skeleton would only flash and delay it. */
function DelayedSkeleton({ children }) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? children : null;
}

function RemovedProjectState() {
  const { t } = useTranslation('navigation', { keyPrefix: 'removed' });
  const openBoard = useOpenBoard();
  const [, setLastProjectId] = usePreference('lastProjectId', null);

  function handleLeave() {
    setLastProjectId(null);
    openBoard('WorkspacePicker');
  }

  return (
    <EmptyState
      isScrollable
      icon="slash"
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: handleLeave }}
    />
  );
}

/**
 * Mounts `children` once the open project is ready, and otherwise shows why it is not.
 * @param {{skeleton?: import('react').ReactNode, children: import('react').ReactNode}} props
 */
export function ProjectStatusGate({ skeleton = <SkeletonList />, children }) {
  const { t } = useTranslation('navigation');
  const sync = useSyncClient();
  const status = useProjectStatus();

  if (status === 'loading') return <DelayedSkeleton>{skeleton}</DelayedSkeleton>;
  if (status === 'removed') return <RemovedProjectState />;
  if (status === 'error') {
    return <ErrorState isScrollable message={t('loadError')} onRetry={() => sync.refresh()} />;
  }
  return children;
}
