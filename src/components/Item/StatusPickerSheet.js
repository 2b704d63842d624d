import { useTranslation } from 'react-i18next';

import { getAllowedStatuses } from '../../domain/status';
import { useChangeStatus } from '../../hooks/useChangeStatus';
import { MenuSheet } from '../ui';
import { STATUS_APPEARANCE } from './itemAppearance';
import { ToneTile } from './ToneTile';
import { useSheetItem } from './useSheetItem';

/** @param {{itemId: string}} props */
export function StatusPickerSheet({ itemId }) {
  const { t } = useTranslation('item');
  const changeStatus = useChangeStatus();
  const { item, subtitle } = useSheetItem(itemId);
  if (!item) return null;

  const options = getAllowedStatuses(item.type).map((status) => ({
    title: t(`common:status.${status}`),
    leading: <ToneTile {...STATUS_APPEARANCE[status]} />,
    isSelected: status === item.status,
    onPress: () => changeStatus(itemId, status),
  }));
  return <MenuSheet title={t('status.title')} subtitle={subtitle} options={options} />;
}
