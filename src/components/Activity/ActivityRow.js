import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatItemKey } from '../../domain/itemKey';
import { getFirstName } from '../../domain/names';
import { spacing } from '../../theme';
import { MemberAvatar } from '../Item/MemberAvatar';
import { Text, Touchable } from '../ui';
import { ActivityChange, describeChange } from './ActivityChange';
import { formatAge } from './formatAge';

/**
 * @param {{activity: object, projectKey: string, now: number,
 *   onOpenItem: (itemId: string) => void}} props
 */
export const ActivityRow = memo(function ActivityRow({ activity, projectKey, now, onOpenItem }) {
  const { t } = useTranslation('activity');
  const { kind, actorName, itemTitle, at } = activity;
  const verb = t(`verb.${kind}`);
  const time = formatAge(t, at, now);
  const change = describeChange(t, activity);
  const note =
    kind === 'commented' && activity.to
      ? t('quote', { text: activity.to })
      : formatItemKey(projectKey, activity.itemNumber);
  const detail = change ? t('change', { from: change.from.label, to: change.to.label }) : note;

  return (
    <Touchable
      label={t('row', { actorName, verb, itemTitle, detail, time })}
      onPress={() => onOpenItem(activity.itemId)}
      style={styles.row}>
      <MemberAvatar userId={activity.actorId} fallbackName={actorName} size={32} />
      <View style={styles.texts}>
        <Text numberOfLines={3}>
          <Text weight="extrabold">{getFirstName(actorName)}</Text> {verb}{' '}
          <Text weight="bold">{itemTitle}</Text>
        </Text>
        <View style={styles.details}>
          {change ? (
            <ActivityChange {...change} />
          ) : (
            <Text variant="metadata" color="secondaryText" numberOfLines={1} style={styles.note}>
              {note}
            </Text>
          )}
          <Text variant="metadata" color="secondaryText">
            {time}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm + 2, paddingVertical: spacing.sm + 2 },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  note: { flex: 1 },
});
