import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { IconButton } from '../ui';

/**
 * Ends a row of filter pills, and takes no more height than they do.
 * @param {{label: string, onPress: () => void}} props
 */
export function ClearFilterButton(props) {
  return <IconButton variant="plain" icon="x" color="accent" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { margin: (sizes.pill - sizes.touchTarget) / 2 } });
