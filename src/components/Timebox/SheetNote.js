import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon, Text } from '../ui';

/** @param {{icon: string, text: string, label?: string}} props `label` is for screen readers. */
export function SheetNote({ icon, text, label = text }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={label} style={styles.note}>
      <Icon name={icon} size={18} color="accent" style={styles.icon} />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // As wide as an OptionRow's icon tile, so that their texts line up.
  icon: { width: sizes.pill, marginLeft: 1, textAlign: 'center' },
  text: { flex: 1 },
}));
