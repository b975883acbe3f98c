// Reading a patient's requests and the pharmacies. sending.js changes requests.
import { Mutex } from 'async-mutex';
import { getPharmacies } from '../../api/pharmacies';
import { getImage, getRequests } from '../../api/prescriptions';
import { openRequests } from '../../storage/requests';
import {
  prescriptionsChanged,
  REQUESTS_A_PAGE,
  selectPharmacies,
  selectPrescriptions,
} from '../slices/prescriptionsSlice';
import { selectOwner } from '../slices/sessionSlice';
import { notebookOf } from './notebook';

/** What was read for one owner must never reach the next one's screen. */
export const showFor = (owner, news) => (dispatch, getState) =>
  selectOwner(getState()) === owner && dispatch(prescriptionsChanged(news));

/** Stores, shows and resolves to what `change` makes of { unsent, sent }. */
export const changeRequests = (owner, change) => async dispatch => {
  const requests = await openRequests(owner).update(change);
  dispatch(showFor(owner, requests));
  return requests;
};

export const loadRequests = () => async (dispatch, getState) => {
  const owner = selectOwner(getState());
  if (!selectPrescriptions(getState()).loaded) {
    const requests = await openRequests(owner).load();
    dispatch(showFor(owner, { ...requests, loaded: true }));
  }
};

// One at a time, so that an older list never lands on a newer one.
const fetching = new Mutex();

export const fetchRequests =
  (extra = 0) =>
  (dispatch, getState) => {
    const owner = selectOwner(getState());
    return fetching.runExclusive(async () => {
      const limit = selectPrescriptions(getState()).limit + extra;
      const { requests, more } = await getRequests(owner, limit);
      const sent = requests.slice(0, REQUESTS_A_PAGE);
      const earlier = requests.slice(REQUESTS_A_PAGE);
      await dispatch(changeRequests(owner, stored => ({ ...stored, sent })));
      dispatch(showFor(owner, { earlier, limit, more, fetched: true }));
    });
  };

export const fetchEarlierRequests = () => fetchRequests(REQUESTS_A_PAGE);

export const getChainPharmacies = () => async (dispatch, getState) => {
  const { owner, local } = notebookOf(getState());
  const { pharmacies } = await getPharmacies(owner);
  dispatch(showFor(owner, { pharmacies }));
  await local.update('pharmacies', () => pharmacies);
};

/** The list is kept on the device, so that a pharmacy can be chosen offline. */
export const loadPharmacies = () => async (dispatch, getState) => {
  const { owner, local } = notebookOf(getState());
  if (!selectPharmacies(getState())) {
    const pharmacies = await local.read('pharmacies');
    await dispatch(
      pharmacies ? showFor(owner, { pharmacies }) : getChainPharmacies(),
    );
  }
};

/** Resolves to a sent image's URI, for the patient or staff. */
export const readImage = path => () => getImage(path);
