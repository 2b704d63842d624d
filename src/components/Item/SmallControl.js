import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { Touchable } from '../ui';

/**
 * A control that occupies `size` in the layout, inside a full-size touch target.
 * @param {object} props Also takes the props of Touchable.
 * @param {number} props.size
 */
export function SmallControl({ size, ...props }) {
  const padding = Math.max(0, (sizes.touchTarget - size) / 2);
  return <Touchable style={[styles.control, { padding, margin: -padding }]} {...props} />;
}

const styles = StyleSheet.create({ control: { flexDirection: 'row', alignItems: 'center' } });
