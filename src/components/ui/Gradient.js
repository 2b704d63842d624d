import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '../../theme';

const START = { x: 0, y: 0.3 };
const END = { x: 1, y: 0.7 };

/**
 * A view filled with a theme gradient. Text on it is `onPrimary`, or `onBanner` on "banner".
 * @param {{name?: 'brand' | 'blue' | 'red' | 'banner'}} props Also takes the props of View.
 */
export function Gradient({ name = 'brand', ...props }) {
  const { gradients } = useTheme();
  return <LinearGradient colors={gradients[name]} start={START} end={END} {...props} />;
}
