import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui';
import { TYPE_APPEARANCE } from './itemAppearance';

/** @param {{type: 'story' | 'task' | 'issue', size?: number}} props */
export function TypeIcon({ type, size = 12 }) {
  const { t } = useTranslation();
  const { icon, tone } = TYPE_APPEARANCE[type];
  return (
    <View role="img" aria-label={t(`type.${type}`)}>
      <Icon name={icon} size={size} tone={tone} />
    </View>
  );
}
