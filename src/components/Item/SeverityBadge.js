import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';
import { SEVERITY_APPEARANCE } from './itemAppearance';

/** @param {{severity: 'low' | 'medium' | 'high' | 'critical', style?: object}} props */
export function SeverityBadge({ severity, style }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`severity.${severity}`)} {...SEVERITY_APPEARANCE[severity]} style={style} />
  );
}
