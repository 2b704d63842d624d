import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { STATUS_APPEARANCE } from '../Item/itemAppearance';
import { Badge, Icon } from '../ui';

const BADGE_BUILDERS = {
  status_changed: (t, value) => ({
    label: t(`common:status.${value}`),
    tone: STATUS_APPEARANCE[value].tone,
  }),
  points_changed: (t, value) => ({ label: value ?? '?', tone: 'amber' }),
  planned: (t, value, { planTarget }) => ({ label: value ?? t(`unplanned.${planTarget}`) }),
};

/**
 * Returns the Badge props for the old and new value of `activity`, or null if its kind has none.
 * @returns {{from: object, to: object} | null}
 */
export function describeChange(t, activity) {
  const buildBadge = BADGE_BUILDERS[activity.kind];
  if (!buildBadge) return null;
  return { from: buildBadge(t, activity.from, activity), to: buildBadge(t, activity.to, activity) };
}

/** @param {{from: object, to: object}} props The result of `describeChange`. */
export function ActivityChange({ from, to }) {
  return (
    <View style={styles.change}>
      <Badge {...from} />
      <Icon name="arrow-right" size={12} color="secondaryText" />
      <Badge {...to} />
    </View>
  );
}

const styles = StyleSheet.create({
  change: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs + 2,
    rowGap: spacing.xs,
  },
});
