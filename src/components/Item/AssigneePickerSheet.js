import { useTranslation } from 'react-i18next';

import { UNASSIGNED } from '../../domain/filters';
import { useProjectActions } from '../../hooks/useProjectActions';
import { MenuSheet } from '../ui';
import { useAssigneeOptions } from './useAssigneeOptions';
import { useSheetItem } from './useSheetItem';

/** @param {{itemId: string}} props */
export function AssigneePickerSheet({ itemId }) {
  const { t } = useTranslation('item');
  const { updateItem } = useProjectActions();
  const { item, subtitle } = useSheetItem(itemId);
  const options = useAssigneeOptions(item?.assigneeId ?? UNASSIGNED, (value) =>
    updateItem(itemId, { assigneeId: value === UNASSIGNED ? null : value })
  );
  if (!item) return null;
  return <MenuSheet title={t('assignee.title')} subtitle={subtitle} options={options} />;
}
