// The patient's side of published dispensings. They are fetched into an inbox
// on the device, and leave it once the notebook has them.
import { DAY } from '../../../rules/dates';
import { isImported } from '../../../rules/dispensing/importing';
import { planWithdrawal } from '../../../rules/dispensing/withdrawal';
import { Refusal } from '../../../rules/refusal';
import { fetchDispensings } from '../../api/dispensings';
import { inboxLoaded, selectWaiting } from '../slices/dispensingsSlice';
import { selectMedicines } from '../slices/notebookSlice';
import { selectAccount, selectOwner } from '../slices/sessionSlice';
import {
  checkStillOpen,
  inTurn,
  readImportView,
  readKnown,
  saveImport,
} from './importing';
import { notebookOf } from './notebook';
import { syncNow } from './sync';

const INBOX = 'dispensingInbox';
const EMPTY_INBOX = { cursor: 0, waiting: [], withdrawals: [] };

// A new phone is not told of withdrawals that another dealt with long ago.
const STILL_NEWS = 14 * DAY;

const readInbox = async notebook =>
  (await notebook.local.read(INBOX)) ?? EMPTY_INBOX;

const changeInbox = (notebook, change) => (dispatch, getState) => {
  checkStillOpen(notebook, getState());
  return notebook.local.update(INBOX, stored => {
    const inbox = stored ?? EMPTY_INBOX;
    return { ...inbox, ...change(inbox) };
  });
};

const showInbox = notebook => async (dispatch, getState) => {
  const inbox = await readInbox(notebook);
  if (selectOwner(getState()) === notebook.owner) {
    dispatch(inboxLoaded(inbox));
  }
};

const without = (list, others) =>
  list.filter(one => !others.some(other => other.id === one.id));

const withdraw = (notebook, dispensing) => async dispatch => {
  const view = await dispatch(readImportView([dispensing]));
  const { records, displaced } = planWithdrawal(dispensing, view) ?? {};
  const isNews = view.now - dispensing.withdrawnAt < STILL_NEWS;
  if (records && (records.length > 0 || isNews)) {
    const { id, pharmacyName, dispensedOn, lines } = dispensing;
    const names = lines.map(line => line.name);
    const notice = { id, pharmacyName, dispensedOn, names, displaced };
    // The notice is stored first, so that doses never go without a word.
    await dispatch(
      changeInbox(notebook, ({ withdrawals }) => ({
        withdrawals: [...without(withdrawals, [notice]), notice],
      })),
    );
    await notebook.save(records);
  }
};

const importUnasked = dispensing => dispatch =>
  dispatch(saveImport([dispensing])).catch(failure => {
    if (!(failure instanceof Refusal)) {
      throw failure;
    }
  });

const oldestFirst = (a, b) =>
  a.dispensedOn.localeCompare(b.dispensedOn) || a.publishedAt - b.publishedAt;

const settle = notebook => async (dispatch, getState) => {
  const { waiting } = await readInbox(notebook);
  const settled = waiting.filter(one => one.withdrawnAt);
  for (const dispensing of settled) {
    await dispatch(withdraw(notebook, dispensing));
  }
  const standing = without(waiting, settled).sort(oldestFirst);
  const dispensings = await readKnown(notebook, standing);
  let added = 0;
  for (const dispensing of standing) {
    checkStillOpen(notebook, getState());
    const medicines = selectMedicines(getState());
    if (isImported(dispensing, { dispensings, medicines })) {
      settled.push(dispensing);
    } else if (await dispatch(importUnasked(dispensing))) {
      settled.push(dispensing);
      added += dispensing.lines.length;
    }
  }
  // One that was withdrawn meanwhile is not settled.
  const isSettled = one =>
    settled.some(
      ({ id, withdrawnAt }) => id === one.id && withdrawnAt === one.withdrawnAt,
    );
  if (settled.length > 0) {
    await dispatch(
      changeInbox(notebook, inbox => ({
        waiting: inbox.waiting.filter(one => !isSettled(one)),
      })),
    );
  }
  return added;
};

/** Carries out all in the inbox that needs no answer. Resolves to the number of lines imported. */
export const settleInbox = () => (dispatch, getState) => {
  const notebook = notebookOf(getState());
  return inTurn(() =>
    dispatch(settle(notebook)).finally(() => dispatch(showInbox(notebook))),
  );
};

const fetchPage = notebook => async dispatch => {
  const { cursor } = await readInbox(notebook);
  const page = await fetchDispensings(notebook.owner, cursor);
  const arrived = page.dispensings.map(one => ({ ...one, source: 'pharmacy' }));
  if (arrived.length > 0) {
    await dispatch(
      changeInbox(
        notebook,
        inbox =>
          // Another pull may have overtaken this one.
          inbox.cursor < page.cursor && {
            cursor: page.cursor,
            waiting: [...without(inbox.waiting, arrived), ...arrived],
          },
      ),
    );
  }
  return page;
};

/** Resolves to the number of lines imported. It does nothing until a member is linked. */
export const pullDispensings = () => async (dispatch, getState) => {
  if (!selectAccount(getState())?.memberNo) {
    return 0;
  }
  const notebook = notebookOf(getState());
  // Another phone may have imported these already, or begun a course that they follow.
  await dispatch(syncNow());
  let added = 0;
  let more = true;
  while (more) {
    ({ more } = await dispatch(fetchPage(notebook)));
    added += await dispatch(settleInbox());
  }
  return added;
};

/** Imports a waiting dispensing with the patient's answers. Resolves to false if it no longer waits. */
export const importWaiting = (id, answers) => async (dispatch, getState) => {
  await dispatch(pullDispensings());
  return inTurn(async () => {
    const notebook = notebookOf(getState());
    const chosen = selectWaiting(getState()).filter(one => one.id === id);
    if (chosen.length > 0) {
      await dispatch(saveImport(chosen, answers));
      await dispatch(
        changeInbox(notebook, ({ waiting }) => ({
          waiting: without(waiting, chosen),
        })),
      );
      await dispatch(showInbox(notebook));
    }
    return chosen.length > 0;
  });
};

export const dismissWithdrawal = notice => async (dispatch, getState) => {
  const notebook = notebookOf(getState());
  await dispatch(
    changeInbox(notebook, ({ withdrawals }) => ({
      withdrawals: without(withdrawals, [notice]),
    })),
  );
  await dispatch(showInbox(notebook));
};
