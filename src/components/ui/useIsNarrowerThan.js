import { useWindowDimensions } from 'react-native';

/** Returns whether the window holds less text than one of `width` dp at the default font scale. */
export function useIsNarrowerThan(width) {
  const dimensions = useWindowDimensions();
  return dimensions.width / dimensions.fontScale < width;
}
