import { useTranslation } from 'react-i18next';

import { isFinished } from '../../domain/status';
import { Badge, useOverlay } from '../ui';
import { STATUS_APPEARANCE } from './itemAppearance';
import { SmallControl } from './SmallControl';
import { StatusPickerSheet } from './StatusPickerSheet';

const BADGE_HEIGHT = 19;

/**
 * @param {{item: object, isEditable?: boolean, style?: object}} props An editable badge opens the
 *   status picker.
 */
export function StatusBadge({ item, isEditable = false, style }) {
  const { t } = useTranslation('item');
  const { openSheet } = useOverlay();
  const value = t(`common:status.${item.status}`);
  const hasCheck = isFinished(item.status);
  const badge = (
    <Badge
      label={value}
      tone={STATUS_APPEARANCE[item.status].tone}
      icon={hasCheck ? 'check' : undefined}
      hasChevron={isEditable && !hasCheck}
      style={style}
    />
  );
  if (!isEditable) return badge;
  return (
    <SmallControl
      size={BADGE_HEIGHT}
      label={t('status.ofItem', { title: item.title, value })}
      onPress={() => openSheet(<StatusPickerSheet itemId={item.id} />)}>
      {badge}
    </SmallControl>
  );
}
