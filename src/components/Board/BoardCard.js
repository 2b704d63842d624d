import { View } from 'react-native';

import { useItemKey } from '../../hooks/useProjectData';
import { createStyles, radius, spacing } from '../../theme';
import { ConflictMark, PendingMark } from '../Item/ItemSyncMark';
import { TypeIcon } from '../Item/TypeIcon';
import { Text, Touchable } from '../ui';
import { CARD_SPACING } from './dragGeometry';
import { useItemLabel } from './useItemLabel';

export const CARD_ACCESSORY_SIZE = 20;

/**
 * The small card that fits a third of a phone's width.
 *
 * @param {object} props Also takes the props of Touchable.
 * @param {object} props.item
 * @param {import('react').ReactNode} [props.accessory] A control in the corner, such as an avatar.
 * @param {boolean} [props.isLifted]
 */
export function BoardCard({ item, accessory, isLifted = false, ...touchableProps }) {
  const styles = useStyles();
  const itemKey = useItemKey(item);
  const label = useItemLabel(item);
  return (
    <View style={[styles.card, isLifted && styles.lifted]}>
      <Touchable label={label} style={styles.content} {...touchableProps}>
        <Text variant="smallCard" numberOfLines={3}>
          {item.title}
        </Text>
        <ConflictMark itemId={item.id} />
        <View style={styles.footer}>
          <View style={styles.identity}>
            {/* In the type icon's slot, so that a card keeps its height when it is dropped. */}
            <PendingMark
              itemId={item.id}
              fallback={item.type !== 'task' && <TypeIcon type={item.type} size={12} />}
            />
            <Text variant="caption" weight="semibold" color="secondaryText" style={styles.key}>
              {itemKey}
            </Text>
          </View>
          <View style={styles.accessorySpacer} />
        </View>
      </Touchable>
      {/* A sibling of the button, because screen readers skip a control inside another. */}
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const CARD_PADDING = 6;

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    marginBottom: CARD_SPACING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.smallCard,
    backgroundColor: colors.card,
  },
  lifted: { borderColor: colors.primary, boxShadow: shadows.lifted },
  content: { gap: spacing.xs, padding: CARD_PADDING },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  identity: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  key: { flexShrink: 1, letterSpacing: -0.2 },
  accessorySpacer: { width: CARD_ACCESSORY_SIZE, height: CARD_ACCESSORY_SIZE },
  accessory: { position: 'absolute', right: CARD_PADDING - 1, bottom: CARD_PADDING },
}));
