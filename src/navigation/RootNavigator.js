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

function SignedOutNavigator() {
  const hasServer = useSessionState((state) => state.serverUrl !== null);
  const appearance = useSessionState((state) => state.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <SystemAppearance />
      <ErrorBoundary>
        <StackNavigator
          routes={SIGNED_OUT_ROUTES}
          initialRouteName={hasServer ? 'SignIn' : 'ServerAddress'}>
          <IncomingLinkNotice />
        </StackNavigator>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function getRestoredRouteName({ lastProjectId, lastBoard = 'Backlog' }) {
  return lastProjectId && lastBoard in SIGNED_IN_ROUTES ? lastBoard : 'WorkspacePicker';
}

function SignedInNavigator() {
  const { preferenceStore } = useUserServices();
  const appearance = useSessionState((state) => state.appearance);
  const isNewSignIn = useSessionState((state) => state.isNewSignIn);
  const [initialRouteName, setInitialRouteName] = useState(() =>
    isNewSignIn ? 'WorkspacePicker' : getRestoredRouteName(preferenceStore.getState().values)
  );

  return (
    <ThemeProvider appearance={appearance}>
      <SystemAppearance />
      {/* Restarting on the screen that failed could fail again, with no way to leave it. */}
      <ErrorBoundary onError={() => setInitialRouteName('WorkspacePicker')}>
        <StackNavigator routes={SIGNED_IN_ROUTES} initialRouteName={initialRouteName}>
          <SyncNotices />
          <IncomingLinkOpener />
        </StackNavigator>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** Shows the sign-in screens, or the signed-in user's screens with their services. */
export function RootNavigator() {
  const isSignedIn = useSessionState((state) => state.session !== null);
  return (
    <IncomingLinkProvider>
      {isSignedIn ? (
        <UserServicesProvider>
          <SignedInNavigator />
        </UserServicesProvider>
      ) : (
        <SignedOutNavigator />
      )}
    </IncomingLinkProvider>
  );
}
