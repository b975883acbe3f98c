import { selectNotebookLoaded } from '../slices/notebookSlice';
import { selectAccount } from '../slices/sessionSlice';
import { pullDispensings, settleInbox } from '../thunks/dispensings';
import { fillScannedLines } from '../thunks/statements';
import { isBackInTouch } from './sync';

const memberOf = state => selectAccount(state)?.memberNo;

/** Pulls at launch, on coming back, and when a member is linked. */
export const startDispensingListeners = (listen, { dispatch }) => {
  listen({
    predicate: (action, state, before) =>
      selectNotebookLoaded(state) &&
      (!selectNotebookLoaded(before) ||
        memberOf(state) !== memberOf(before) ||
        isBackInTouch(action, state, before)),
    // Nobody asked for these, so a failure waits for the next chance.
    effect: () =>
      Promise.allSettled([
        dispatch(settleInbox()),
        dispatch(pullDispensings()),
        dispatch(fillScannedLines()),
      ]),
  });
};
