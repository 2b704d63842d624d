import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Button, Text } from '../ui';

// The tasks look like one card, but its top, rows and bottom are separate cells of a list.

/** @param {{tasks: {status: string}[]}} props */
export function TaskListHeader({ tasks }) {
  const { t } = useTranslation('item');
  const styles = useStyles();
  const doneCount = tasks.filter((task) => task.status === 'done').length;
  return (
    <View style={[styles.sides, styles.top]}>
      <Text role="heading" variant="label" color="secondaryText">
        {t('tasks.heading', { doneCount, count: tasks.length })}
      </Text>
    </View>
  );
}

/** @param {{isLifted: boolean, children: import('react').ReactNode}} props */
export function TaskListCell({ isLifted, children }) {
  const styles = useStyles();
  return <View style={[styles.sides, styles.cell, isLifted && styles.lifted]}>{children}</View>;
}

/** Fills the space that a dragged task will drop into. */
export function TaskListGap() {
  const styles = useStyles();
  return <View style={[styles.sides, styles.cell, styles.gap]} />;
}

/** @param {{onAdd: () => void}} props */
export function TaskListFooter({ onAdd }) {
  const { t } = useTranslation('item');
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.bottom]}>
      <Button
        variant="link"
        icon="plus"
        label={t('tasks.add')}
        onPress={onAdd}
        style={styles.add}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  sides: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: {
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.screen,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  lifted: {
    borderColor: colors.transparent,
    borderRadius: radius.smallCard,
    boxShadow: `0px 0px 0px 1px ${colors.primary}, ${shadows.lifted}`,
  },
  gap: { flex: 1, backgroundColor: colors.surface },
  bottom: {
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg + 1,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  add: { justifyContent: 'flex-start', gap: spacing.md + 1 },
}));
