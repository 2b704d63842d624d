import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { TYPE_APPEARANCE } from '../Item/itemAppearance';
import { Card, Icon, Text, useIsNarrowerThan } from '../ui';

const COUNT_APPEARANCE = {
  stories: TYPE_APPEARANCE.story,
  tasks: TYPE_APPEARANCE.task,
  issues: TYPE_APPEARANCE.issue,
  releases: { icon: 'flag', tone: 'green' },
};

// Below this width, a quarter of the row cannot hold a five-digit count.
const SINGLE_ROW_MIN_WIDTH = 350;

/** @param {{counts: import('../../api/imports').ImportReport['counts']}} props */
export function ImportCounts({ counts }) {
  const { t } = useTranslation('import', { keyPrefix: 'summary' });
  const flexBasis = useIsNarrowerThan(SINGLE_ROW_MIN_WIDTH) ? '45%' : '22%';
  return (
    <View style={styles.row}>
      {Object.entries(COUNT_APPEARANCE).map(([kind, { icon, tone }]) => {
        const count = counts[kind];
        const name = t(kind, { count });
        return (
          <Card
            key={kind}
            accessible
            aria-label={`${count} ${name}`}
            style={[styles.tile, { flexBasis }]}>
            <Icon name={icon} size={16} tone={tone} />
            <Text variant="title" color={count > 0 ? 'text' : 'secondaryText'}>
              {t('count', { count })}
            </Text>
            <Text variant="metadata" color="secondaryText">
              {name}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
