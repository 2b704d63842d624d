import { useNavigation } from '@react-navigation/native';

import { ConnectionBanner } from '../Project/ConnectionBanner';
import { Screen, ScreenHeader } from '../ui';

/** The frame of a screen with Back and the connection banner. Takes the props of ScreenHeader. */
export function StackScreen({ children, ...headerProps }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader onBack={() => navigation.goBack()} {...headerProps} />
      <ConnectionBanner />
      {children}
    </Screen>
  );
}
