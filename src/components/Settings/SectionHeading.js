import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../ui';

/** @param {{title: string}} props */
export function SectionHeading({ title }) {
  return (
    <Text role="heading" variant="label" color="secondaryText" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
