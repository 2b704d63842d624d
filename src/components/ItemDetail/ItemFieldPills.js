import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFirstName } from '../../domain/names';
import { useMember, useRelease, useSprint } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { AssigneePickerSheet } from '../Item/AssigneePickerSheet';
import { SEVERITY_APPEARANCE, STATUS_APPEARANCE } from '../Item/itemAppearance';
import { ItemSyncMark } from '../Item/ItemSyncMark';
import { MemberAvatar } from '../Item/MemberAvatar';
import { PointsPickerSheet } from '../Item/PointsPickerSheet';
import { SeverityPickerSheet } from '../Item/SeverityPickerSheet';
import { StatusPickerSheet } from '../Item/StatusPickerSheet';
import { useAssigneeName } from '../Item/useAssigneeName';
import { PlanSheet } from '../Plan/PlanSheet';
import { Pill, useOverlay } from '../ui';

function FieldPill({ field, label, value = label, sheet, ...props }) {
  const { t } = useTranslation('item');
  const { openSheet } = useOverlay();
  return (
    <Pill
      label={label}
      accessibilityLabel={t(`fields.${field}`, { value })}
      onPress={() => openSheet(sheet)}
      {...props}
    />
  );
}

/** @param {{item: object}} props One pill for each field of the item's type opens its picker. */
export function ItemFieldPills({ item }) {
  const { t } = useTranslation('item');
  const assignee = useMember(item.assigneeId);
  const assigneeName = useAssigneeName(item);
  const sprint = useSprint(item.sprintId);
  const release = useRelease(item.releaseId);
  const isPlannable = item.type !== 'task';
  const planSheet = <PlanSheet itemIds={[item.id]} />;

  return (
    <View style={styles.pills}>
      <FieldPill
        field="status"
        label={t(`common:status.${item.status}`)}
        tone={STATUS_APPEARANCE[item.status].tone}
        hasChevron
        sheet={<StatusPickerSheet itemId={item.id} />}
      />
      {item.type === 'story' && (
        <FieldPill
          field="points"
          label={
            item.points === null ? t('points.none') : t('common:points', { count: item.points })
          }
          tone={item.points === null ? undefined : 'amber'}
          sheet={<PointsPickerSheet itemId={item.id} />}
        />
      )}
      {item.type === 'issue' && (
        <FieldPill
          field="severity"
          label={t(`common:severity.${item.severity}`)}
          {...SEVERITY_APPEARANCE[item.severity]}
          sheet={<SeverityPickerSheet itemId={item.id} />}
        />
      )}
      <FieldPill
        field="assignee"
        label={assignee ? getFirstName(assignee.displayName) : assigneeName}
        value={assigneeName}
        leading={<MemberAvatar userId={item.assigneeId} size={26} />}
        sheet={<AssigneePickerSheet itemId={item.id} />}
      />
      {isPlannable && (
        <FieldPill
          field="sprint"
          icon="repeat"
          label={sprint?.name ?? t('noSprint')}
          sheet={planSheet}
        />
      )}
      {isPlannable && (
        <FieldPill
          field="release"
          icon="flag"
          label={release?.name ?? t('noRelease')}
          sheet={planSheet}
        />
      )}
      <ItemSyncMark itemId={item.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
