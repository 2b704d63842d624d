import { useTranslation } from 'react-i18next';

import { useProjectActions } from '../../hooks/useProjectActions';
import { MenuSheet } from '../ui';
import { SEVERITY_APPEARANCE } from './itemAppearance';
import { ToneTile } from './ToneTile';
import { useSheetItem } from './useSheetItem';

/** @param {{itemId: string}} props */
export function SeverityPickerSheet({ itemId }) {
  const { t } = useTranslation('item');
  const { updateItem } = useProjectActions();
  const { item, subtitle } = useSheetItem(itemId);
  if (!item) return null;

  const options = Object.entries(SEVERITY_APPEARANCE).map(([severity, appearance]) => ({
    title: t(`common:severity.${severity}`),
    leading: <ToneTile {...appearance} />,
    isSelected: severity === item.severity,
    onPress: () => updateItem(itemId, { severity }),
  }));
  return <MenuSheet title={t('severity.title')} subtitle={subtitle} options={options} />;
}
