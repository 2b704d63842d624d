import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useItemKey } from '../../hooks/useProjectData';
import { useIsAwaitingConnection } from '../../hooks/useSyncState';
import { spacing } from '../../theme';
import { ConflictMark, PendingIcon } from '../Item/ItemSyncMark';
import { TypeIcon } from '../Item/TypeIcon';
import { Text, Touchable, useIsTablet } from '../ui';
import { formatCardKey } from './formatCardKey';
import { useCardFrameStyle } from './useCardFrameStyle';
import { useItemLabel } from './useItemLabel';

export const CARD_ACCESSORY_SIZE = 20;

const MAX_TITLE_LINES = 4;
// The window width that each unit of font scale needs, so that a word of eight letters fits a line.
const WIDTH_PER_FONT_SCALE = 260;

/**
 * The small card that fits a third of a phone's width. A tablet's has larger text.
 *
 * @param {object} props Also takes the props of Touchable.
 * @param {object} props.item
 * @param {import('react').ReactNode} [props.accessory] A control in the corner, such as an avatar.
 * @param {boolean} [props.isLifted]
 */
export function BoardCard({ item, accessory, isLifted = false, ...touchableProps }) {
  const frameStyle = useCardFrameStyle(isLifted);
  const itemKey = useItemKey(item);
  const label = useItemLabel(item);
  const isPending = useIsAwaitingConnection(item.id);
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsTablet();
  const maxFontScale = Math.min(2, Math.max(1, width / WIDTH_PER_FONT_SCALE));
  const hasTypeIcon = item.type !== 'task';
  const iconCount = Number(hasTypeIcon) + Number(isPending);
  const keyText = formatCardKey(itemKey, {
    iconCount,
    width,
    fontScale: Math.min(fontScale, maxFontScale),
  });
  return (
    <View style={frameStyle}>
      <Touchable
        label={label}
        style={[styles.content, isWide && styles.wideContent]}
        {...touchableProps}>
        <Text
          variant={isWide ? 'body' : 'smallCard'}
          weight="semibold"
          numberOfLines={MAX_TITLE_LINES}
          maxFontSizeMultiplier={maxFontScale}>
          {item.title}
        </Text>
        <ConflictMark itemId={item.id} maxFontSizeMultiplier={maxFontScale} />
        <View style={styles.footer}>
          <View style={styles.identity}>
            {hasTypeIcon && <TypeIcon type={item.type} size={12} />}
            <Text
              variant="caption"
              weight="semibold"
              color="secondaryText"
              maxFontSizeMultiplier={maxFontScale}
              style={styles.key}>
              {keyText}
            </Text>
            {isPending && <PendingIcon />}
          </View>
          <View style={styles.accessorySpacer} />
        </View>
      </Touchable>
      {/* A sibling of the button, because screen readers skip a control inside another. */}
      <View style={[styles.accessory, isWide && styles.wideAccessory]}>{accessory}</View>
    </View>
  );
}

const CARD_PADDING = 6;
const WIDE_CARD_PADDING = spacing.sm;

const styles = StyleSheet.create({
  content: { gap: spacing.xs, padding: CARD_PADDING },
  wideContent: { padding: WIDE_CARD_PADDING },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  identity: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  key: { flexShrink: 1, letterSpacing: -0.2 },
  accessorySpacer: { width: CARD_ACCESSORY_SIZE, height: CARD_ACCESSORY_SIZE },
  accessory: { position: 'absolute', right: CARD_PADDING - 1, bottom: CARD_PADDING },
  wideAccessory: { right: WIDE_CARD_PADDING, bottom: WIDE_CARD_PADDING },
});
