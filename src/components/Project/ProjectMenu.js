import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useOpenBoard } from '../../hooks/useOpenBoard';
import { useProject } from '../../hooks/useProjectData';
import { useWorkspace } from '../../hooks/useWorkspaces';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon, OptionRow, Text, Touchable, useOverlay } from '../ui';
import { TileCard } from '../Workspaces/TileCard';
import { MenuAccount } from './MenuAccount';
import { MENU_SECTIONS } from './menuSections';
import { ProjectSwitcherSheet } from './ProjectSwitcherSheet';

function ProjectSwitcher({ onClose }) {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const project = useProject();
  const workspace = useWorkspace(project?.workspaceId);

  function handlePress() {
    onClose();
    if (project) openSheet(<ProjectSwitcherSheet project={project} />);
    else navigation.navigate('WorkspacePicker');
  }

  if (!project) {
    return <OptionRow icon="folder" title={t('switcher.title')} onPress={handlePress} />;
  }
  return (
    <TileCard
      label={t('switcher.label', { name: project.name })}
      tileText={project.key}
      title={project.name}
      subtitle={workspace?.name}
      icon="chevron-down"
      onPress={handlePress}
    />
  );
}

function MenuEntry({ route, icon, onClose }) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const openBoard = useOpenBoard();
  const isCurrent = useRoute().name === route;

  function handlePress() {
    onClose();
    if (!isCurrent) openBoard(route);
  }

  return (
    <Touchable
      label={t(`routes.${route}`)}
      aria-selected={isCurrent}
      onPress={handlePress}
      style={[styles.entry, isCurrent && styles.currentEntry]}>
      <Icon name={icon} size={18} color="accent" />
      <Text variant="cardTitle" weight={isCurrent ? 'extrabold' : 'semibold'} style={styles.label}>
        {t(`routes.${route}`)}
      </Text>
    </Touchable>
  );
}

/**
 * The content of the left menu.
 * @param {{onClose: () => void}} props
 */
export function ProjectMenu({ onClose }) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <ProjectSwitcher onClose={onClose} />
        {MENU_SECTIONS.map(({ key, entries }) => (
          <View key={key}>
            <Text role="heading" variant="label" color="secondaryText" style={styles.heading}>
              {t(`sections.${key}`)}
            </Text>
            {entries.map((entry) => (
              <MenuEntry key={entry.route} {...entry} onClose={onClose} />
            ))}
          </View>
        ))}
      </ScrollView>
      <MenuAccount />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.lg, padding: spacing.md },
  heading: { marginBottom: spacing.xs, paddingHorizontal: spacing.md },
  entry: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  currentEntry: { backgroundColor: colors.fill },
  label: { flex: 1 },
}));
