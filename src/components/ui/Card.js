import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Touchable } from './Touchable';

/** A rounded surface. With `onPress` it is a Touchable and needs a `label`; otherwise a View. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
