import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../ui';
import { useOpenForm } from './useOpenForm';

/**
 * The link in a sheet that opens the form of a new sprint or release.
 * @param {{label: string, routeName: string, params: object}} props
 */
export function OpenFormButton({ label, routeName, params }) {
  const openForm = useOpenForm(routeName);
  return (
    <Button
      variant="link"
      icon="plus"
      label={label}
      onPress={() => openForm(params)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'flex-start', paddingHorizontal: spacing.md },
});
