import { joinOtherTabs } from '../../device/otherTabs';
import { watchNotebooks } from '../../storage/notebook';
import { appForegrounded } from '../slices/deviceSlice';
import { recordsStored } from '../slices/notebookSlice';
import { selectOwner } from '../slices/sessionSlice';
import { loadNotebook } from '../thunks/notebook';

/** Keeps the store's view in step with the stored notebook. */
export const startNotebookListeners = (listen, { dispatch, getState }) => {
  listen({
    predicate: (action, state, before) =>
      selectOwner(state) !== null &&
      (selectOwner(state) !== selectOwner(before) ||
        appForegrounded.match(action) ||
        (recordsStored.match(action) && action.payload.recounted)),
    effect: () => dispatch(loadNotebook()),
  });

  const show = news => {
    if (news.owner === selectOwner(getState())) {
      dispatch(recordsStored(news));
    }
  };
  // Sending a change is left to the tab that made it.
  const otherTabs = joinOtherTabs(({ records, ...news }) =>
    show({ ...news, records: records.map(one => ({ ...one, unsent: false })) }),
  );
  const stopWatching = watchNotebooks(news => {
    show(news);
    otherTabs.tell(news);
  });
  return () => {
    stopWatching();
    otherTabs.leave();
  };
};
