import { sortReleases } from '../../domain/releases';
import { useReleases } from '../../hooks/useProjectData';
import { SwitcherSheet } from '../Timebox/SwitcherSheet';
import { NewReleaseButton } from './NewReleaseButton';
import { ReleaseOption } from './ReleaseOption';

/**
 * Lists the project's releases, the open one that is due first at the top.
 * @param {{selectedId: string, onSelect: (releaseId: string) => void}} props
 */
export function ReleaseSwitcherSheet(props) {
  const releases = sortReleases(useReleases());
  return (
    <SwitcherSheet namespace="release" records={releases} Option={ReleaseOption} {...props}>
      <NewReleaseButton />
    </SwitcherSheet>
  );
}
