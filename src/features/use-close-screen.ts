import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

import { suspendTouches } from '@/shared/ui/touch-guard';

/**
 * Returns the function that removes the calling screen, and no other. `goBack` removes the top
 * screen, which is another one after a second tap, or when a notification opened it during a write.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const route = useRoute();

  return () => {
    const stack = navigation.getState();
    if (!stack?.routes.some(({ key }) => key === route.key)) return;
    suspendTouches();
    // With a target, the stack pops the source instead of its focused route.
    navigation.dispatch({ ...StackActions.pop(), source: route.key, target: stack.key });
  };
}
