import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';

/** Returns the function that leaves this screen, or undefined when no screen is beneath it. */
export function useGoBack() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  return isFirst ? undefined : () => navigation.goBack();
}
