import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme';
import { Gradient } from './Gradient';

/** A row on the banner gradient, at the top of a page. Takes the props of View. */
export function Banner(props) {
  return <Gradient name="banner" style={styles.banner} {...props} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.banner,
  },
});
