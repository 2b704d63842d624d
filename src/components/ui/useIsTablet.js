import { sizes } from '../../theme';
import { useIsNarrowerThan } from './useIsNarrowerThan';

/** Returns whether the window holds two columns of text at the current font scale. */
export function useIsTablet() {
  return !useIsNarrowerThan(sizes.twoColumnWidth);
}
