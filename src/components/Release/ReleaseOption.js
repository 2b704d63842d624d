import { useTranslation } from 'react-i18next';

import { OptionRow } from '../ui';
import { useReleaseSummary } from './useReleaseItems';
import { useReleaseSubtitle } from './useReleaseSubtitle';

/** A release in a sheet, with its date and progress. Other props go to the OptionRow. */
export function ReleaseOption({ record: release, ...props }) {
  const { t } = useTranslation('release');
  const subtitle = useReleaseSubtitle(release);
  const { percent } = useReleaseSummary(release.id);
  return (
    <OptionRow
      icon={release.state === 'released' ? 'package' : 'flag'}
      title={release.name}
      subtitle={`${subtitle} · ${t('percentDone', { percent })}`}
      {...props}
    />
  );
}
