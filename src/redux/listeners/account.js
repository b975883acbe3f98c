import { setToken, watchRefusedTokens } from '../../api/client';
import { watchReturnLinks } from '../../device/idBrowser';
import { watchSession } from '../../storage/session';
import { appForegrounded, selectToday } from '../slices/deviceSlice';
import { selectOwner, selectSession } from '../slices/sessionSlice';
import { checkEndedTokens, refreshAccount } from '../thunks/account';
import { answerRefusedToken, restoreSession } from '../thunks/session';
import { returnFromIdService } from '../thunks/thirdPartyId';
import { isBackInTouch, startSyncListeners } from './sync';

const isRestored = state => selectSession(state).restored;

// A counter PC that is left on is not in use, so this is for patients alone.
const isOpenOvernight = (state, before) =>
  selectOwner(state) !== null && selectToday(state) !== selectToday(before);

/** Keeps the session in step with the device and the server, and the notebook synced. */
export const startAccountListeners = (listen, store) => {
  const { dispatch } = store;
  // Nobody is waiting for these, and each is tried again at the next chance.
  const tryTo = thunk => dispatch(thunk).catch(() => {});
  const restore = () => dispatch(restoreSession());

  listen({ actionCreator: appForegrounded, effect: restore });
  listen({
    predicate: (action, state, before) =>
      isRestored(state) !== isRestored(before) ||
      isBackInTouch(action, state, before) ||
      isOpenOvernight(state, before),
    effect: () => {
      tryTo(refreshAccount());
      tryTo(checkEndedTokens());
    },
  });

  const stops = [
    watchSession(restore),
    watchRefusedTokens(refusal => tryTo(answerRefusedToken(refusal))),
    watchReturnLinks(link => dispatch(returnFromIdService(link))),
    startSyncListeners(listen, store),
    () => setToken(null),
  ];
  return () => stops.forEach(stop => stop());
};
