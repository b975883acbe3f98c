// Sending and cancelling. A request is stored as queued before it is uploaded
// and keeps its id through every try, so it arrives exactly once. Two flags on
// a queued request make cancelling safe:
//   tried         an upload has begun, so the pharmacy may have it already
//   cancelWanted  the patient cancelled after that, and the server is yet to hear
import { Mutex } from 'async-mutex';
import { Refusal } from '../../../rules/refusal';
import { getRequest, putRequest, putStatus } from '../../api/prescriptions';
import { askPermission } from '../../device/notifications';
import { openRequests, without } from '../../storage/requests';
import { explain } from '../../utils/explain';
import {
  announceNotCancelled,
  announceNotSent,
  dismissNews,
} from '../../utils/requestNews';
import { selectOnline } from '../slices/deviceSlice';
import { requestsOutOfStep } from '../slices/prescriptionsSlice';
import { selectOwner } from '../slices/sessionSlice';
import {
  changeRequests,
  fetchRequests,
  loadPharmacies,
  loadRequests,
  showFor,
} from './prescriptions';

// The same upload would get these answers every time.
const FINAL_REFUSALS = [400, 409, 413];

const CANCELLED = { status: 'cancelled' };

const amend = (id, fields) => requests => ({
  ...requests,
  unsent: requests.unsent.map(one =>
    one.id === id ? { ...one, ...fields } : one,
  ),
});

const forget = id => requests => ({
  ...requests,
  unsent: without(requests.unsent, id),
});

/** Takes up the server's copy of a request. */
const confirm =
  request =>
  ({ unsent, sent }) => ({
    unsent: unsent.filter(one => one.id !== request.id || one.cancelWanted),
    sent: [request, ...without(sent, request.id)].sort(
      (a, b) => b.createdAt - a.createdAt,
    ),
  });

// This and `cancelLate` resolve to the change that their outcome calls for.
const upload = async (owner, queued) => {
  const backToDraft = async problem => {
    await announceNotSent(queued.id);
    return amend(queued.id, { status: 'draft', problem });
  };
  if (queued.photos.includes(null)) {
    return backToDraft('A photo is no longer on this device. Add it again.');
  }
  try {
    return confirm((await putRequest(owner, queued)).request);
  } catch (error) {
    if (!FINAL_REFUSALS.includes(error.status)) {
      throw error;
    }
    return backToDraft(error.message);
  }
};

const cancelLate = async (owner, { id }) => {
  const { request } = await getRequest(id, owner);
  if (request && (await putStatus(id, CANCELLED, owner)).message) {
    await announceNotCancelled(id);
  }
  return forget(id);
};

const oldestDue = ({ unsent }) =>
  unsent.filter(one => one.status === 'queued' || one.cancelWanted).at(-1);

const markNextTried = requests => {
  const next = oldestDue(requests);
  return next ? amend(next.id, { tried: true })(requests) : requests;
};

const sending = new Mutex();

/** Sends all that is queued, oldest first. Rejects if one has to be tried again. */
export const sendQueued = owner => dispatch =>
  sending.runExclusive(async () => {
    const change = how => dispatch(changeRequests(owner, how));
    let next;
    while ((next = oldestDue(await change(markNextTried)))) {
      await change(
        await (next.cancelWanted ? cancelLate : upload)(owner, next),
      );
    }
  });

/** Sends and refreshes. Resolves to whether it worked; if not, the list shows why. */
export const bringInStep = () => async (dispatch, getState) => {
  const owner = selectOwner(getState());
  let problem = null;
  try {
    await dispatch(loadRequests());
    if (!selectOnline(getState())) {
      throw new Refusal("You're offline");
    }
    // An upload that keeps failing must not hide news of the others.
    await dispatch(sendQueued(owner)).finally(() => dispatch(fetchRequests()));
    await dispatch(loadPharmacies());
  } catch (error) {
    problem = explain(error);
  }
  dispatch(showFor(owner, { problem }));
  return problem === null;
};

/** Queues what `requestFormSchema` read, under an id that the form keeps. */
export const queueRequest = (id, fields) => async (dispatch, getState) => {
  const owner = selectOwner(getState());
  const request = { ...fields, id, status: 'queued', createdAt: Date.now() };
  dispatch(showFor(owner, await openRequests(owner).add(request)));
  await dismissNews(id);
  dispatch(requestsOutOfStep());
  // For the news that it is ready. The list shows that whatever the answer.
  askPermission().catch(() => {});
};

export const discardDraft = id => (dispatch, getState) =>
  dispatch(changeRequests(selectOwner(getState()), forget(id)));

/** Resolves to true once it is cancelled, or to false if the server is yet to hear. */
export const cancelRequest = id => async (dispatch, getState) => {
  const owner = selectOwner(getState());
  let queued;
  await dispatch(
    changeRequests(owner, requests => {
      queued = requests.unsent.find(one => one.id === id);
      const change = queued?.tried
        ? amend(id, { cancelWanted: true })
        : forget(id);
      return change(requests);
    }),
  );
  if (queued) {
    dispatch(requestsOutOfStep());
    return !queued.tried;
  }
  const { request, message } = await putStatus(id, CANCELLED, owner);
  await dispatch(changeRequests(owner, confirm(request)));
  if (message) {
    throw new Refusal(`${message} Please contact the pharmacy.`);
  }
  return true;
};
