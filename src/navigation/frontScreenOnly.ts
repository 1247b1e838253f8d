import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';
import {navigationRef} from './navigationRef';

function isFromBehind(
  {routes, index}: NavigationState,
  {type, source, target}: NavigationAction,
): boolean {
  // Allow the navigator's own actions, which have a target, and changes of params.
  if (!source || target || type === 'SET_PARAMS') {
    return false;
  }
  return (
    source !== routes[index]?.key &&
    source !== navigationRef.getCurrentRoute()?.key
  );
}

/**
 * Lets only the screen in front navigate. A slow answer to a screen that the
 * user has left would otherwise replace or close whatever is open by then.
 */
export const frontScreenOnly = <
  State extends NavigationState,
  Action extends NavigationAction,
>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getStateForAction: (state, action, options) =>
    isFromBehind(state, action)
      ? state
      : router.getStateForAction(state, action, options),
});
