import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** The stack router applies these to the top screen, whichever screen dispatched them. */
const CLOSING_ACTION_TYPES = ['GO_BACK', 'POP', 'REPLACE'];

/**
 * Ignores a closing action from a screen that has left the stack. The user can go back while a save waits for
 * the database, after which the editor's own `goBack` would close the screen below it.
 */
export function createRootRouter<State extends NavigationState, Action extends NavigationAction>(
  stackRouter: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isSourceRemoved =
        action.source !== undefined && !state.routes.some((route) => route.key === action.source);
      if (isSourceRemoved && CLOSING_ACTION_TYPES.includes(action.type)) return state;

      return stackRouter.getStateForAction(state, action, options);
    },
  };
}
