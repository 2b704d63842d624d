import { useTranslation } from 'react-i18next';

import { getOpenReleases } from '../../domain/releases';
import { useReleases } from '../../hooks/useProjectData';
import { NewReleaseButton } from '../Release/NewReleaseButton';
import { ReleaseOption } from '../Release/ReleaseOption';
import { OptionRow, Text } from '../ui';

/**
 * The open releases of the plan sheet, with "No release" and "New release".
 * @param {{selectedItems: object[], onSelect: (target: {releaseId: string | null}) => void}} props
 */
export function ReleaseSection({ selectedItems, onSelect }) {
  const { t } = useTranslation('plan');
  const releases = getOpenReleases(useReleases());
  return (
    <>
      <Text role="heading" variant="label" color="secondaryText">
        {t('releaseSection')}
      </Text>
      {releases.map((release) => (
        <ReleaseOption
          key={release.id}
          record={release}
          isSelected={selectedItems.every((item) => item.releaseId === release.id)}
          onPress={() => onSelect({ releaseId: release.id })}
        />
      ))}
      {selectedItems.some((item) => item.releaseId) && (
        <OptionRow
          icon="x-circle"
          title={t('item:noRelease')}
          subtitle={t('keepsSprint')}
          onPress={() => onSelect({ releaseId: null })}
        />
      )}
      <NewReleaseButton planItemIds={selectedItems.map((item) => item.id)} />
    </>
  );
}
