// Patients' data goes to the staff screen that asked, never into the store or storage.
import { Refusal } from '../../../rules/refusal';
import {
  getRecentDispensings,
  postDispensing,
  postFindPatient,
  postWithdrawal,
} from '../../api/publishing';

/** Resolves to { patient, dispensings }. */
export const findPatient = memberNo => () => postFindPatient(memberNo);

export const loadPublished = () => async () =>
  (await getRecentDispensings()).dispensings;

export const withdrawDispensing = id => () => postWithdrawal(id);

/** However often a draft is sent with its key, at most one dispensing stands. */
export const publishDispensing = draft => async dispatch => {
  const { dispensing } = await postDispensing(draft).catch(failure => {
    if (failure.body?.dispensing?.withdrawnAt) {
      return failure.body;
    }
    throw failure.offline
      ? new Refusal("You're offline. Publishing again will not double it.")
      : failure;
  });
  // An earlier try arrived and was withdrawn. Its id is a key that every retry shares.
  if (dispensing.withdrawnAt) {
    await dispatch(publishDispensing({ ...draft, key: dispensing.id }));
  }
};
