import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { radius, sizes, spacing } from '../../theme';
import { Card, Columns, ErrorState, Skeleton } from '../ui';

const TITLE_WIDTHS = ['64%', '48%', '72%', '56%'];

function TileSkeletons() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      <Columns>
        {TITLE_WIDTHS.map((width) => (
          <Card key={width} style={styles.card}>
            <Skeleton
              width={sizes.touchTarget}
              height={sizes.touchTarget}
              borderRadius={radius.control}
            />
            <View style={styles.lines}>
              <Skeleton width={width} height={14} />
              <Skeleton width={88} height={10} />
            </View>
          </Card>
        ))}
      </Columns>
    </View>
  );
}

/**
 * The loading or error state of a list whose query has no data to show.
 * @param {{query: import('@tanstack/react-query').UseQueryResult}} props
 */
export function QueryPlaceholder({ query }) {
  const getErrorMessage = useErrorMessage();
  if (!query.isError) return <TileSkeletons />;
  return (
    <ErrorState
      isScrollable
      message={getErrorMessage(query.error)}
      onRetry={() => query.refetch()}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
