import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { Touchable } from '../ui';

/**
 * A control that occupies `size` in the layout, inside a full-size touch target.
 * @param {object} props Also takes the props of Touchable.
 * @param {number} props.size
 * @param {boolean} [props.isUnderTitle] Extends the target downward only, clear of the title.
 */
export function SmallControl({ size, isUnderTitle = false, ...props }) {
  const padding = Math.max(0, (sizes.touchTarget - size) / 2);
  const style = isUnderTitle
    ? { paddingBottom: 2 * padding, marginBottom: -2 * padding }
    : { padding, margin: -padding };
  return <Touchable style={[styles.control, style]} {...props} />;
}

const styles = StyleSheet.create({ control: { flexDirection: 'row', alignItems: 'center' } });
