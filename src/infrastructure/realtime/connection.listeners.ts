import { connectionChanged } from './connection.slice';
import { socketConnected } from './realtime.actions';
import { refetchActiveQueries } from '../api/refetch-active-queries';
import { selectCurrentUserId } from '../session/session.slice';
import type { RootState, StartListening } from '../store/store.types';

/** The socket closes in the background, so that the server sends pushes instead. */
function selectNeedsSocket(state: RootState): boolean {
  return selectCurrentUserId(state) !== null && state.connection.hasNetwork && state.connection.isForeground;
}

export function registerConnectionListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => selectNeedsSocket(state) !== selectNeedsSocket(previousState),
    effect: (_action, { getState, extra: { realtime } }) =>
      selectNeedsSocket(getState()) ? realtime.start() : realtime.stop(),
  });

  startListening({
    actionCreator: socketConnected,
    effect: (_action, { dispatch }) => dispatch(refetchActiveQueries()),
  });

  startListening({
    actionCreator: connectionChanged,
    effect: async (_action, { getState, extra: { tokens } }) => {
      if (getState().connection.hasNetwork) await tokens.sendPendingSignOuts();
    },
  });
}
