import { useTranslation } from 'react-i18next';

import { useProjectActions } from '../../hooks/useProjectActions';
import { useIsAdmin, useSprint } from '../../hooks/useProjectData';
import { useIsOnline } from '../../hooks/useSyncState';
import { SheetNote } from '../Timebox/SheetNote';
import { useConfirmDelete } from '../Timebox/useConfirmDelete';
import { useOpenForm } from '../Timebox/useOpenForm';
import { useSheetRecord } from '../Timebox/useSheetRecord';
import { OptionRow, SheetContent, useOverlay } from '../ui';
import { CloseSprintSheet } from './CloseSprintSheet';
import { NewSprintButton } from './NewSprintButton';
import { StartSprintSheet } from './StartSprintSheet';
import { useSprintSubtitle } from './useSprintSubtitle';

/**
 * The sprint's whole goal, and the actions that its state and the user's role allow.
 * @param {{sprintId: string}} props
 */
export function SprintMenuSheet({ sprintId }) {
  const { t } = useTranslation('sprint');
  const { openSheet } = useOverlay();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const sprint = useSheetRecord(useSprint(sprintId));
  const subtitle = useSprintSubtitle(sprint);
  const openSprintForm = useOpenForm('SprintForm');
  const confirmDelete = useConfirmDelete('sprint', useProjectActions().deleteSprint);
  const { name, goal, state } = sprint;

  const getCommandProps = (command) => ({
    title: t(`${command}.action`),
    subtitle: t(`${command}.hint`),
    isDisabled: !isOnline,
  });

  function handleDelete() {
    confirmDelete(sprint, t(state === 'planned' ? 'delete.message' : 'delete.messageWithHistory'));
  }

  return (
    <SheetContent title={name} subtitle={subtitle}>
      {goal !== '' && <SheetNote icon="target" text={goal} label={t('menu.goal', { goal })} />}
      {!isOnline && <SheetNote icon="cloud-off" text={t('menu.offline')} />}
      {state === 'planned' && (
        <OptionRow
          {...getCommandProps('start')}
          icon="play"
          onPress={() => openSheet(<StartSprintSheet sprintId={sprintId} />)}
        />
      )}
      {state === 'active' && (
        <OptionRow
          {...getCommandProps('close')}
          icon="check-circle"
          onPress={() => openSheet(<CloseSprintSheet sprintId={sprintId} />)}
        />
      )}
      {state !== 'closed' && (
        <OptionRow
          icon="edit-2"
          title={t('form.editTitle')}
          subtitle={t('menu.editHint')}
          onPress={() => openSprintForm({ sprintId })}
        />
      )}
      {isAdmin && (
        <OptionRow
          {...getCommandProps('delete')}
          isDestructive
          icon="trash-2"
          onPress={handleDelete}
        />
      )}
      <NewSprintButton />
    </SheetContent>
  );
}
