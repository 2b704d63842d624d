import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePreference } from '../../hooks/usePreference';
import { useProjectStatus } from '../../hooks/useProjectData';
import { createStyles, sizes } from '../../theme';
import { NotificationBell } from '../Notifications/NotificationBell';
import { IconButton, Screen, ScreenHeader, SidePanel } from '../ui';
import { ActivityPanel } from './ActivityPanel';
import { ConnectionBanner } from './ConnectionBanner';
import { ProjectMenu } from './ProjectMenu';
import { ProjectStatusGate } from './ProjectStatusGate';

/**
 * The frame of every screen in the left menu. A restart returns to the last one that was shown.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {() => void} [props.onTitlePress]
 * @param {() => void} [props.onSubtitlePress]
 * @param {() => void} [props.onBack] Replaces the menu button, on a screen opened over another.
 * @param {import('react').ReactNode} [props.actions] Icon buttons before the activity button.
 * @param {{filter: object, subtitle?: string}} [props.activity] Adds the activity panel.
 * @param {import('react').ReactNode} [props.skeleton] The loading state. The default is a list.
 * @param {import('react').ReactNode} props.children Mounted only while the project is ready.
 */
export function ProjectScreen({
  title,
  subtitle,
  onTitlePress,
  onSubtitlePress,
  onBack,
  actions,
  activity,
  skeleton,
  children,
}) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const isReady = useProjectStatus() === 'ready';
  const isWide = useWindowDimensions().width >= sizes.tabletBreakpoint;
  const [openPanel, setOpenPanel] = useState(null);
  const [prefersDocked, setPrefersDocked] = usePreference('isActivityDocked', true);

  const routeName = useRoute().name;
  const [, setLastBoard] = usePreference('lastBoard', null);
  const isFirstScreen = !onBack;
  useEffect(() => {
    if (isFirstScreen) setLastBoard(routeName);
  }, [isFirstScreen, routeName, setLastBoard]);

  const hasActivity = isReady && Boolean(activity);
  const isActivityDocked = hasActivity && isWide && prefersDocked;
  const isActivityOpen = hasActivity && !isActivityDocked && openPanel === 'activity';
  const isMenuOpen = openPanel === 'menu';
  const closePanel = () => setOpenPanel(null);
  const showMenu = useCallback(() => setOpenPanel('menu'), []);
  const showActivity = useCallback(
    () => (isWide ? setPrefersDocked(true) : setOpenPanel('activity')),
    [isWide, setPrefersDocked]
  );

  function closeDock() {
    setPrefersDocked(false);
    // The panel can have been open when a rotation docked it.
    closePanel();
  }

  return (
    <>
      <Screen collapsable={false} aria-hidden={isMenuOpen || isActivityOpen} style={styles.screen}>
        <View style={styles.main}>
          <ScreenHeader
            title={title}
            subtitle={isReady ? subtitle : undefined}
            onTitlePress={isReady ? onTitlePress : undefined}
            onSubtitlePress={isReady ? onSubtitlePress : undefined}
            onBack={onBack}
            isDense={Boolean(activity)}
            leading={!onBack && <IconButton icon="menu" label={t('openMenu')} onPress={showMenu} />}
            actions={
              <>
                {isReady && actions}
                {hasActivity && !isActivityDocked && (
                  <IconButton icon="activity" label={t('activity.title')} onPress={showActivity} />
                )}
                <NotificationBell />
              </>
            }
          />
          <ConnectionBanner />
          <View style={styles.main}>
            <ProjectStatusGate skeleton={skeleton}>{children}</ProjectStatusGate>
          </View>
        </View>
        {isActivityDocked && (
          <View style={[styles.dock, { marginTop: -topInset, paddingTop: topInset }]}>
            <ActivityPanel {...activity} isDocked onClose={closeDock} />
          </View>
        )}
      </Screen>
      <SidePanel side="left" width={sizes.drawer} isOpen={isMenuOpen} onClose={closePanel}>
        <ProjectMenu onClose={closePanel} />
      </SidePanel>
      {hasActivity && (
        <SidePanel
          side="right"
          width={sizes.activityPanel}
          isOpen={isActivityOpen}
          onClose={closePanel}>
          <ActivityPanel {...activity} onClose={closePanel} />
        </SidePanel>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flexDirection: 'row' },
  main: { flex: 1 },
  dock: { width: sizes.activityPanel, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
