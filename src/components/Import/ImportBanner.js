import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Banner, Icon, Text } from '../ui';

/** @param {{icon: string, title: string, message: string}} props */
export function ImportBanner({ icon, title, message }) {
  const styles = useStyles();
  return (
    <Banner>
      <View style={styles.texts}>
        <Text role="heading" variant="title" color="onBanner">
          {title}
        </Text>
        <Text variant="control" weight="semibold" color="onBanner" numberOfLines={3}>
          {message}
        </Text>
      </View>
      <View style={styles.circle}>
        <Icon name={icon} size={24} color="accent" />
      </View>
    </Banner>
  );
}

const useStyles = createStyles(({ colors }) => ({
  texts: { flex: 1, gap: spacing.xs },
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
