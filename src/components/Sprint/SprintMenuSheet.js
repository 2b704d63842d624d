import { useTranslation } from 'react-i18next';

import { useCurrentMember } from '../../hooks/useProjectData';
import { useIsOnline } from '../../hooks/useSyncState';
import { MenuSheet, Text, useOverlay } from '../ui';
import { CloseSprintSheet } from './CloseSprintSheet';
import { NewSprintButton } from './NewSprintButton';
import { StartSprintSheet } from './StartSprintSheet';
import { useDeleteSprint } from './useDeleteSprint';
import { useOpenSprintForm } from './useOpenSprintForm';
import { useSheetSprint } from './useSheetSprint';
import { useSprintSubtitle } from './useSprintSubtitle';

/**
 * The actions that the sprint's state and the user's role allow.
 * @param {{sprintId: string}} props
 */
export function SprintMenuSheet({ sprintId }) {
  const { t } = useTranslation('sprint');
  const { openSheet } = useOverlay();
  const isOnline = useIsOnline();
  const isAdmin = useCurrentMember()?.role === 'admin';
  const sprint = useSheetSprint(sprintId);
  const subtitle = useSprintSubtitle(sprint);
  const openSprintForm = useOpenSprintForm();
  const confirmDeleteSprint = useDeleteSprint();

  const describeCommand = (command) => ({
    title: t(`${command}.action`),
    subtitle: t(isOnline ? `${command}.hint` : `${command}.offline`),
    isDisabled: !isOnline,
  });
  const options = [
    sprint.state === 'planned' && {
      ...describeCommand('start'),
      icon: 'play',
      onPress: () => openSheet(<StartSprintSheet sprintId={sprintId} />),
    },
    sprint.state === 'active' && {
      ...describeCommand('close'),
      icon: 'check-circle',
      onPress: () => openSheet(<CloseSprintSheet sprintId={sprintId} />),
    },
    sprint.state !== 'closed' && {
      title: t('form.editTitle'),
      subtitle: t('menu.editHint'),
      icon: 'edit-2',
      onPress: () => openSprintForm({ sprintId }),
    },
    isAdmin && {
      ...describeCommand('delete'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => confirmDeleteSprint(sprint),
    },
  ];

  return (
    <MenuSheet title={sprint.name} subtitle={subtitle} options={options}>
      <NewSprintButton />
      {sprint.goal ? (
        <Text color="secondaryText">{t('menu.goal', { goal: sprint.goal })}</Text>
      ) : null}
    </MenuSheet>
  );
}
