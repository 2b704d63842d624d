import { useTranslation } from 'react-i18next';

import { ReleaseAnalytics } from '../components/Analytics/ReleaseAnalytics';
import { ProjectScreen } from '../components/Project/ProjectScreen';
import { NoReleaseState } from '../components/Release/NoReleaseState';
import { ReleaseSwitcherSheet } from '../components/Release/ReleaseSwitcherSheet';
import { useSelectedRelease } from '../components/Release/useSelectedRelease';
import { useOverlay } from '../components/ui';
import { useGoBack } from '../hooks/useGoBack';

export function ReleaseAnalyticsScreen({ route }) {
  const { t } = useTranslation('navigation');
  const goBack = useGoBack();
  const { openSheet } = useOverlay();
  const { release, selectRelease } = useSelectedRelease(route.params?.releaseId);
  const openSwitcher = () =>
    openSheet(<ReleaseSwitcherSheet selectedId={release.id} onSelect={selectRelease} />);
  return (
    <ProjectScreen
      title={t('routes.ReleaseAnalytics')}
      subtitle={release?.name}
      onBack={goBack}
      onSubtitlePress={release && openSwitcher}>
      {release ? <ReleaseAnalytics key={release.id} release={release} /> : <NoReleaseState />}
    </ProjectScreen>
  );
}
