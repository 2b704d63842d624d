import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Text, useOverlay } from '../ui';
import { PointsPickerSheet } from './PointsPickerSheet';
import { SmallControl } from './SmallControl';

const HEIGHT = 32;
const COMPACT_HEIGHT = 20;

/**
 * A story's estimate. Pressing it opens the points picker.
 * @param {{item: object, isCompact?: boolean}} props
 */
export function PointsChip({ item, isCompact = false }) {
  const { t } = useTranslation('item');
  const styles = useStyles();
  const { openSheet } = useOverlay();
  const isEstimated = item.points !== null;
  const value = isEstimated ? t('common:points', { count: item.points }) : t('points.none');
  return (
    <SmallControl
      size={isCompact ? COMPACT_HEIGHT : HEIGHT}
      label={t('points.ofItem', { title: item.title, value })}
      onPress={() => openSheet(<PointsPickerSheet itemId={item.id} />)}>
      <View style={[styles.chip, isCompact && styles.compact, !isEstimated && styles.unestimated]}>
        <Text
          variant={isCompact ? 'caption' : 'body'}
          weight="extrabold"
          color="secondaryText"
          tone={isEstimated ? 'amber' : undefined}
          maxFontSizeMultiplier={1.4}>
          {item.points ?? '?'}
        </Text>
      </View>
    </SmallControl>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  chip: {
    minWidth: 36,
    minHeight: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.smallCard,
    backgroundColor: tones.amber.fill,
  },
  compact: { minWidth: COMPACT_HEIGHT, minHeight: COMPACT_HEIGHT, borderRadius: radius.badge },
  unestimated: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.transparent,
  },
}));
