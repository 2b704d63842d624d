import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Card, Skeleton } from '../ui';
import { ColumnRow } from './ColumnRow';
import { CARD_SPACING } from './dragGeometry';

const BANNER_HEIGHT = 72;
// One list for each column, with one entry for each card.
const TITLE_WIDTHS = [
  ['90%', '70%', '100%', '80%'],
  ['75%', '95%'],
  ['100%', '65%', '85%'],
];

/**
 * The loading state of a board.
 * @param {{columnCount: 2 | 3, hasBanner?: boolean}} props Without a banner, it shows a filter row.
 */
export function BoardSkeleton({ columnCount, hasBanner = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.board}>
      <View style={styles.header}>
        {hasBanner ? (
          <Skeleton height={BANNER_HEIGHT} borderRadius={radius.banner} />
        ) : (
          <Skeleton width={200} height={sizes.pill} borderRadius={radius.round} />
        )}
      </View>
      <ColumnRow hasBottomInset>
        {TITLE_WIDTHS.slice(0, columnCount).map((titleWidths, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {titleWidths.map((width) => (
              <Card key={width} style={styles.card}>
                <Skeleton width={width} height={12} />
                <Skeleton width="60%" height={12} />
                <Skeleton width={32} height={8} />
              </Card>
            ))}
          </View>
        ))}
      </ColumnRow>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  board: { flex: 1 },
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  column: {
    flex: 1,
    gap: CARD_SPACING,
    padding: CARD_SPACING,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  card: { gap: spacing.sm, padding: spacing.sm, borderRadius: radius.smallCard },
}));
