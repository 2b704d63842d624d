import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Text, useIsNarrowerThan } from '../ui';
import { BOARD_COLUMNS } from './boardColumns';

const UPPER_CASE_MIN_WIDTH = 390;

/** @param {{cardsByColumn: Record<string, object[]>, style?: object}} props */
export function ColumnHeadings({ cardsByColumn, style }) {
  const { t } = useTranslation('board');
  const { chart } = useTheme().colors;
  const variant = useIsNarrowerThan(UPPER_CASE_MIN_WIDTH) ? 'caption' : 'label';
  const dotColors = { todo: chart.todo, in_progress: chart.inProgress, done: chart.done };
  return (
    <View style={[styles.row, style]}>
      {BOARD_COLUMNS.map((column) => {
        const name = t(`common:status.${column}`);
        const count = cardsByColumn[column].length;
        return (
          <View
            key={column}
            accessible
            role="heading"
            aria-label={t('columnHeading', { column: name, count })}
            style={styles.heading}>
            <View style={[styles.dot, { backgroundColor: dotColors[column] }]} />
            <Text
              variant={variant}
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.name}>
              {name}
            </Text>
            <Text variant={variant} maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  name: { flexShrink: 1, letterSpacing: 0 },
});
