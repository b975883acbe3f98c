// Each thunk here resolves to a list of { before, after } marks, which
// `undoMarks` takes. Changes start from the stored mark, not the one on screen.
import { localDate } from '../../../rules/dates';
import { markRecord } from '../../../rules/records';
import { NEXT_STATUS } from '../../../rules/schedule';
import { intakeSlot, isIntake } from '../../../rules/slots';
import { newId } from '../../utils/newId';
import { selectZone } from '../slices/deviceSlice';
import { notebookOf } from './notebook';

const withStatus = (dose, status) =>
  markRecord({
    ...dose,
    status,
    markedAt: status === 'unmarked' ? null : Date.now(),
  });

const changeMarks = (doses, change) => async (dispatch, getState) => {
  const changes = [];
  await notebookOf(getState()).update(doses.map(markRecord), (stored, dose) => {
    const isMarked = stored && stored.status !== 'unmarked';
    const before = isMarked ? stored : withStatus(dose, 'unmarked');
    const after = change(before);
    if (after) {
      changes.push({ before, after });
    }
    return after;
  });
  return changes;
};

export const cycleDose = dose =>
  changeMarks([dose], mark => withStatus(mark, NEXT_STATUS[mark.status]));

/** Doses that are already taken or skipped stay as they are. */
export const takeDoses = doses =>
  changeMarks(
    doses,
    mark => mark.status === 'unmarked' && withStatus(mark, 'taken'),
  );

export const unmarkDose = dose =>
  changeMarks([dose], mark => withStatus(mark, 'unmarked'));

/** Logs an as-needed intake, now unless `markedAt` says when. */
export const logIntake =
  (intake, markedAt = Date.now()) =>
  (dispatch, getState) => {
    const date = localDate(markedAt, selectZone(getState()));
    const dose = { ...intake, date, slot: intakeSlot(newId()) };
    return dispatch(
      changeMarks([dose], mark => ({ ...mark, status: 'taken', markedAt })),
    );
  };

export const correctTime = (dose, markedAt) => async (dispatch, getState) => {
  // A dose belongs to its slot whenever it was taken; an intake, to its own day.
  if (
    isIntake(dose) &&
    localDate(markedAt, selectZone(getState())) !== dose.date
  ) {
    const added = await dispatch(logIntake(dose, markedAt));
    return [...added, ...(await dispatch(unmarkDose(dose)))];
  }
  return dispatch(
    changeMarks(
      [dose],
      mark => mark.status === 'taken' && { ...mark, markedAt },
    ),
  );
};

export const undoMarks = changes => (dispatch, getState) =>
  notebookOf(getState()).save(changes.map(({ before }) => before));
