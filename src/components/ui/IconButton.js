import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, radius, sizes } from '../../theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * @param {object} props Also takes the props of Touchable.
 * @param {string} props.icon
 * @param {string} props.label
 * @param {'filled' | 'plain' | 'primary'} [props.variant]
 * @param {string} [props.color] A key of the theme's `colors`.
 * @param {boolean} [props.hasIndicator] Shows a dot. The label must say what it means.
 */
export const IconButton = memo(function IconButton({
  icon,
  variant = 'filled',
  color,
  hasIndicator,
  style,
  ...props
}) {
  const styles = useStyles();
  const isPrimary = variant === 'primary';
  return (
    <Touchable style={[styles.button, variant === 'filled' && styles.filled, style]} {...props}>
      {isPrimary && <Gradient style={StyleSheet.absoluteFill} />}
      <Icon name={icon} color={isPrimary ? 'onPrimary' : color} />
      {hasIndicator && <View style={styles.indicator} />}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  filled: { backgroundColor: colors.fill },
  indicator: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.alert,
  },
}));
