import { useState } from 'react';

import { ErrorBoundary } from '../components/App/ErrorBoundary';
import { SystemAppearance } from '../components/App/SystemAppearance';
import { UserServicesProvider } from '../components/App/UserServicesProvider';
import { SyncNotices } from '../components/Sync/SyncNotices';
import { useSessionState } from '../hooks/useSession';
import { useUserServices } from '../hooks/useUserServices';
import { ThemeProvider } from '../theme';
import { IncomingLinkNotice, IncomingLinkOpener, IncomingLinkProvider } from './IncomingLinks';
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './routes';
import { StackNavigator } from './StackNavigator';

const PICKER_STACK = [{ name: 'WorkspacePicker' }];

function SignedOutNavigator() {
  const hasServer = useSessionState((state) => state.serverUrl !== null);
  const appearance = useSessionState((state) => state.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <SystemAppearance />
      <ErrorBoundary>
        <StackNavigator
          routes={SIGNED_OUT_ROUTES}
          initialStack={[{ name: hasServer ? 'SignIn' : 'ServerAddress' }]}>
          <IncomingLinkNotice />
        </StackNavigator>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/**
 * Returns the last menu screen, under the items that `previousStack` had open. Forms are left out,
 * because their input is gone and they need a loaded project.
 */
function restoreStack({ lastProjectId, lastBoard = 'Backlog' }, previousStack = []) {
  if (!lastProjectId || !(lastBoard in SIGNED_IN_ROUTES)) return PICKER_STACK;
  const board = previousStack.find(({ name }) => name === lastBoard) ?? { name: lastBoard };
  return [board, ...previousStack.filter(({ name }) => name === 'ItemDetail')];
}

/** @param {{stacksByUserId: Map<string, object[]>}} props Outlives a session that a 401 ends. */
function SignedInNavigator({ stacksByUserId }) {
  const { user, preferenceStore } = useUserServices();
  const appearance = useSessionState((state) => state.appearance);
  const [initialStack, setInitialStack] = useState(() =>
    restoreStack(preferenceStore.getState().values, stacksByUserId.get(user.id))
  );

  return (
    <ThemeProvider appearance={appearance}>
      <SystemAppearance />
      {/* Restarting on the screen that failed could fail again, with no way to leave it. */}
      <ErrorBoundary onError={() => setInitialStack(PICKER_STACK)}>
        <StackNavigator
          routes={SIGNED_IN_ROUTES}
          initialStack={initialStack}
          onStackChange={(stack) => stacksByUserId.set(user.id, stack)}>
          <SyncNotices />
          <IncomingLinkOpener />
        </StackNavigator>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/**
 * Shows the sign-in screens, or the signed-in user's screens with their services.
 * @param {{areFontsReady: boolean}} props Only the screens wait for it, so the cache loads meanwhile.
 */
export function RootNavigator({ areFontsReady }) {
  const isSignedIn = useSessionState((state) => state.session !== null);
  const [stacksByUserId] = useState(() => new Map());
  return (
    <IncomingLinkProvider>
      {isSignedIn ? (
        <UserServicesProvider>
          {areFontsReady && <SignedInNavigator stacksByUserId={stacksByUserId} />}
        </UserServicesProvider>
      ) : (
        areFontsReady && <SignedOutNavigator />
      )}
    </IncomingLinkProvider>
  );
}
