import { useTranslation } from 'react-i18next';

import { useDeleteItem } from '../../hooks/useDeleteItem';
import { useItemKey } from '../../hooks/useProjectData';
import { STATUS_APPEARANCE } from '../Item/itemAppearance';
import { SeverityPickerSheet } from '../Item/SeverityPickerSheet';
import { ToneTile } from '../Item/ToneTile';
import { useSheetItem } from '../Item/useSheetItem';
import { MenuSheet, useOverlay } from '../ui';
import { useIssueActions } from './useIssueActions';

/** @param {{issueId: string}} props */
export function IssueMenuSheet({ issueId }) {
  const { t } = useTranslation('issues');
  const { openSheet } = useOverlay();
  const listIssueActions = useIssueActions();
  const { canDeleteItem, confirmDeleteItem } = useDeleteItem();
  const { item: issue } = useSheetItem(issueId);
  const itemKey = useItemKey(issue);
  if (!issue) return null;

  const options = [
    ...listIssueActions(issue).map(({ label, status, onPress }) => ({
      title: label,
      ...(status ? { leading: <ToneTile {...STATUS_APPEARANCE[status]} /> } : { icon: 'calendar' }),
      onPress,
    })),
    {
      title: t('changeSeverity'),
      icon: 'sliders',
      onPress: () => openSheet(<SeverityPickerSheet itemId={issueId} />),
    },
    canDeleteItem(issue) && {
      title: t('item:delete.issue'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => confirmDeleteItem(issue),
    },
  ];
  return <MenuSheet title={issue.title} subtitle={itemKey} options={options} />;
}
