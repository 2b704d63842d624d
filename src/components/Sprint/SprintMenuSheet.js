import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentMember } from '../../hooks/useProjectData';
import { useIsOnline } from '../../hooks/useSyncState';
import { createStyles, radius, spacing } from '../../theme';
import { Icon, OptionRow, SheetContent, Text, useOverlay } from '../ui';
import { CloseSprintSheet } from './CloseSprintSheet';
import { NewSprintButton } from './NewSprintButton';
import { StartSprintSheet } from './StartSprintSheet';
import { useDeleteSprint } from './useDeleteSprint';
import { useOpenSprintForm } from './useOpenSprintForm';
import { useSheetSprint } from './useSheetSprint';
import { useSprintSubtitle } from './useSprintSubtitle';

function Note({ icon, text, label = text }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={label} style={styles.note}>
      <Icon name={icon} size={18} color="accent" />
      <Text style={styles.noteText}>{text}</Text>
    </View>
  );
}

/**
 * The sprint's whole goal, and the actions that its state and the user's role allow.
 * @param {{sprintId: string}} props
 */
export function SprintMenuSheet({ sprintId }) {
  const { t } = useTranslation('sprint');
  const { openSheet, closeSheet } = useOverlay();
  const isOnline = useIsOnline();
  const isAdmin = useCurrentMember()?.role === 'admin';
  const sprint = useSheetSprint(sprintId);
  const subtitle = useSprintSubtitle(sprint);
  const openSprintForm = useOpenSprintForm();
  const confirmDeleteSprint = useDeleteSprint();
  const { name, goal, state } = sprint;

  const getCommandProps = (command) => ({
    title: t(`${command}.action`),
    subtitle: t(`${command}.hint`),
    isDisabled: !isOnline,
  });

  function handleDelete() {
    closeSheet();
    confirmDeleteSprint(sprint);
  }

  return (
    <SheetContent title={name} subtitle={subtitle}>
      {goal !== '' && <Note icon="target" text={goal} label={t('menu.goal', { goal })} />}
      {!isOnline && <Note icon="cloud-off" text={t('menu.offline')} />}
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

const useStyles = createStyles(({ colors }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  noteText: { flex: 1 },
}));
