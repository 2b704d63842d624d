import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useSyncState';
import { spacing } from '../../theme';
import { Button, Card, Skeleton, Text } from '../ui';

/** @param {{title: string, accessory?: import('react').ReactNode, children: import('react').ReactNode}} props */
export function AnalyticsCard({ title, accessory, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

export function CardNote(props) {
  return <Text variant="metadata" color="secondaryText" {...props} />;
}

/**
 * Stands in for figures that only the server has, while `query` has none.
 * @param {{title: string, query: import('@tanstack/react-query').UseQueryResult, height: number}} props
 */
export function UnloadedCard({ title, query, height }) {
  const { t } = useTranslation('analytics');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  return (
    <AnalyticsCard title={title}>
      {!isOnline && <CardNote>{t('notLoaded')}</CardNote>}
      {isOnline && query.isError && (
        <>
          <CardNote>{getErrorMessage(query.error)}</CardNote>
          <Button
            isCompact
            variant="secondary"
            icon="refresh-cw"
            label={t('common:retry')}
            onPress={() => query.refetch()}
          />
        </>
      )}
      {isOnline && !query.isError && (
        <View accessible role="progressbar" aria-label={t('common:loading')}>
          <Skeleton height={height} />
        </View>
      )}
    </AnalyticsCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
