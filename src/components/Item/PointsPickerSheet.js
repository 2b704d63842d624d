import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POINT_VALUES } from '../../domain/points';
import { useDevice } from '../../hooks/useDevice';
import { useProjectActions } from '../../hooks/useProjectActions';
import { createStyles, radius, spacing } from '../../theme';
import { Gradient, SheetContent, Text, Touchable, useLatestCallback, useOverlay } from '../ui';
import { useSheetItem } from './useSheetItem';

const CHOICES = [...POINT_VALUES, null];

const PointsKey = memo(function PointsKey({ points, isSelected, onSelect }) {
  const { t } = useTranslation('item');
  const styles = useStyles();
  return (
    <Touchable
      label={points === null ? t('points.none') : t('common:points', { count: points })}
      aria-selected={isSelected}
      onPress={() => onSelect(points)}
      style={styles.key}>
      {isSelected && <Gradient style={StyleSheet.absoluteFill} />}
      <Text variant="title" color={isSelected ? 'onPrimary' : 'text'}>
        {points ?? '?'}
      </Text>
    </Touchable>
  );
});

/** @param {{itemId: string}} props */
export function PointsPickerSheet({ itemId }) {
  const { t } = useTranslation('item');
  const styles = useStyles();
  const { haptics } = useDevice();
  const { closeSheet } = useOverlay();
  const { updateItem } = useProjectActions();
  const { item, subtitle } = useSheetItem(itemId);

  const handleSelect = useLatestCallback((points) => {
    haptics.select();
    closeSheet();
    updateItem(itemId, { points });
  });

  if (!item) return null;
  return (
    <SheetContent title={t('points.title')} subtitle={subtitle}>
      <View style={styles.grid}>
        {CHOICES.map((points) => (
          <PointsKey
            key={String(points)}
            points={points}
            isSelected={points === item.points}
            onSelect={handleSelect}
          />
        ))}
      </View>
    </SheetContent>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
