import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../ui';
import { useAssigneeOptions } from './useAssigneeOptions';

/**
 * Chooses the `assigneeFilter` of `matchesAssignee`.
 * @param {{value: string | null, onChange: (value: string | null) => void}} props
 */
export function AssigneeFilterSheet({ value, onChange }) {
  const { t } = useTranslation('item');
  const assigneeOptions = useAssigneeOptions(value, onChange);
  const anyoneOption = {
    title: t('assignee.anyone'),
    icon: 'users',
    isSelected: value === null,
    onPress: () => onChange(null),
  };
  return <MenuSheet title={t('assignee.filter')} options={[anyoneOption, ...assigneeOptions]} />;
}
