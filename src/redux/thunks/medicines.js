import * as field from '../../../rules/fields';
import { newMedicine } from '../../../rules/medicineChanges';
import { packRecord } from '../../../rules/records';
import { newCustomSlot } from '../../../rules/slots';
import { amountTaken } from '../../../rules/stock';
import { newId } from '../../utils/newId';
import { selectToday } from '../slices/deviceSlice';
import { selectSlots, selectTaken } from '../slices/notebookSlice';
import { saveRecords } from './notebook';

/** Resolves to the new medicine's id. */
export const addMedicine = (entry, origin) => async dispatch => {
  const id = newId();
  await dispatch(
    saveRecords(newMedicine(entry, { ...origin, id, now: Date.now() })),
  );
  return id;
};

/** Resolves to the new slot's id. */
export const addCustomSlot = slot => async (dispatch, getState) => {
  // The letter keeps an all-digit id from being read as a list index in forms.
  const id = `t${newId()}`;
  const record = newCustomSlot(selectSlots(getState()), { ...slot, id });
  await dispatch(saveRecords([record]));
  return id;
};

/** Resolves to the action that takes the pack out again. */
export const addStock =
  (medicineId, { quantity, unit }) =>
  async (dispatch, getState) => {
    const pack = packRecord(medicineId, {
      key: newId(),
      quantity: field.checked(field.quantity, quantity),
      unit,
      addedOn: selectToday(getState()),
      takenBefore: amountTaken(medicineId, unit, selectTaken(getState())),
    });
    await dispatch(saveRecords([pack]));
    return saveRecords([{ ...pack, deleted: true }]);
  };
