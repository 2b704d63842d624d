import { View } from 'react-native';

import { isImage } from '../../domain/attachments';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon, Text } from '../ui';

/**
 * A file's icon and name on a tinted strip.
 * @param {object} props
 * @param {string} props.name
 * @param {string} props.mimeType
 * @param {import('react').ReactNode} [props.detail] Drawn under the name.
 * @param {import('react').ReactNode} props.children Drawn after the name.
 */
export function FileRow({ name, mimeType, detail, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={isImage({ mimeType }) ? 'image' : 'file-text'} size={18} />
      <View style={styles.texts}>
        <Text variant="control" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {detail}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.smallCard,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
}));
