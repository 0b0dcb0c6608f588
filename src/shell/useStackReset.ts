import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/**
 * Returns a function that replaces every screen above Connections with one route.
 * It is a single action, so a form with unsaved changes can postpone or refuse all of it.
 */
export function useStackReset(): (routeName: string, params?: Record<string, string>) => void {
  const navigation = useNavigation();
  return function resetStack(routeName, params) {
    const state = navigation.getState();
    if (!state) throw new Error('resetStack was called outside a navigator');
    const routes = [...state.routes.slice(0, 1), { name: routeName, params }];
    navigation.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
  };
}
