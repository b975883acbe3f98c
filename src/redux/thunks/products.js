import { checkIngredients } from '../../../rules/ingredients';
import { fillMedicine, isSameProduct } from '../../../rules/products';
import { productRecord } from '../../../rules/records';
import { getProduct } from '../../api/products';
import { selectToday } from '../slices/deviceSlice';
import { selectMedicines } from '../slices/notebookSlice';
import { selectOwner } from '../slices/sessionSlice';
import { notebookOf, readLocal } from './notebook';

// Ids of medicines found to share an ingredient only after they were saved.
const LATE_WARNINGS = 'lateIngredientWarnings';

// Remembering only saves a wait next time, so a full disk must not stop this scan.
const remember = (notebook, code, product) =>
  notebook
    .update([productRecord(code, product)], (stored, record) =>
      isSameProduct(stored?.details, product) ? undefined : record,
    )
    .catch(() => {});

export const rememberProduct = (code, product) => (dispatch, getState) =>
  remember(notebookOf(getState()), code, product);

/** What this notebook knows of a barcode, or null. */
export const recallProduct = code => async (dispatch, getState) =>
  (await notebookOf(getState()).find(productRecord(code)))?.details ?? null;

/** Resolves to `{ outcome, product }`: 'found', or else 'notFound' or 'unchecked' with null. */
export const lookUpProduct = code => async (dispatch, getState) => {
  const notebook = notebookOf(getState());
  const product = await getProduct(code).catch(() => undefined);
  // A notebook that was closed meanwhile may have been wiped, and must stay so.
  if (product === undefined || selectOwner(getState()) !== notebook.owner) {
    return { outcome: 'unchecked', product: null };
  }
  if (product) {
    await remember(notebook, code, product);
  }
  return { outcome: product ? 'found' : 'notFound', product };
};

const changeLateWarnings = change => (dispatch, getState) =>
  notebookOf(getState()).local.update(LATE_WARNINGS, ids => change(ids ?? []));

export const readLateWarnings = () => async dispatch =>
  (await dispatch(readLocal(LATE_WARNINGS))) ?? [];

/** Resolves to the warnings that are left. */
export const dismissLateWarning = id =>
  changeLateWarnings(ids => ids.filter(other => other !== id));

const selectAwaitingLookup = state =>
  selectMedicines(state).filter(
    ({ lookupPending, deleted }) => lookupPending && !deleted,
  );

/** Asks again about medicines that were saved while their barcode could not be checked. */
export const finishLookups = () => async (dispatch, getState) => {
  const notebook = notebookOf(getState());
  const finish = async medicine => {
    const { id, productCode } = medicine;
    const { outcome, product } = await dispatch(lookUpProduct(productCode));
    if (outcome === 'unchecked') {
      return;
    }
    const { shared } = checkIngredients(
      medicine.ingredients ? null : product?.ingredients,
      selectMedicines(getState()).filter(other => other.id !== id),
      selectToday(getState()),
    );
    if (shared.length > 0) {
      await dispatch(changeLateWarnings(ids => [...ids, id]));
    }
    // Stamped at 0, so that it never outranks an edit made on another phone.
    await notebook.update(
      [medicine],
      stored => stored?.lookupPending && fillMedicine(stored, product),
      0,
    );
  };
  // One at a time, so that each is compared with the ingredients of those before it.
  for (const medicine of selectAwaitingLookup(getState())) {
    if (selectOwner(getState()) === notebook.owner) {
      await finish(medicine);
    }
  }
};
