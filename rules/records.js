// Builders for the records that a notebook holds; recordSchema.js has their
// fields. Where two devices can make the same thing, its id is derived.

export const PREFERENCES_ID = 'preferences';
export const ALLERGIES_ID = 'allergies';

export const DEFAULT_PREFERENCES = {
  snoozeMin: 10,
  followUp: false,
  showNames: false,
};

const record = (kind, id, fields) => ({ deleted: false, ...fields, kind, id });

export const medicineRecord = (id, fields) =>
  record('medicine', id, {
    source: 'manual',
    dispensingId: null,
    dispensedOn: null,
    dispensedAs: '',
    strength: '',
    usageText: '',
    effects: '',
    precautions: '',
    notes: '',
    quantity: null,
    quantityUnit: '',
    productCode: null,
    ingredients: null,
    lookupPending: false,
    isSupply: false,
    ...fields,
  });

// A medicine's parts sync apart from its text, so that a stale edit of the
// notes cannot undo a dose change or a stop.
const part = (kind, medicineId, fields, key) =>
  record(kind, [medicineId, kind, key].filter(Boolean).join('/'), {
    ...fields,
    medicineId,
  });

export const courseRecord = (
  medicineId,
  { startDate, endDate, stoppedOn = null },
) => part('course', medicineId, { startDate, endDate, stoppedOn });

/**
 * `from` is null for the version that holds from the start. A version that no
 * longer stands has no plan: it is not deleted, as its date may be used again.
 */
export const versionRecord = (medicineId, { from, plan, setAt }) =>
  part('version', medicineId, { from, plan, setAt }, from ?? 'start');

export const hidingRecord = (medicineId, hiddenOn) =>
  part('hiding', medicineId, { hiddenOn });

export const reminderRecord = (medicineId, enabled) =>
  part('reminder', medicineId, { enabled });

/** Stock added to a running medicine. `takenBefore` is the amount taken until then. */
export const packRecord = (medicineId, fields) =>
  part(
    'pack',
    medicineId,
    { dispensingId: null, takenBefore: 0, ...fields },
    fields.key,
  );

export const markId = ({ medicineId, date, slot }) =>
  `${medicineId}/${date}/${slot}`;

export const markRecord = mark => ({
  kind: 'mark',
  id: markId(mark),
  deleted: false,
  medicineId: mark.medicineId,
  date: mark.date,
  slot: mark.slot,
  status: mark.status,
  markedAt: mark.markedAt,
  amount: mark.amount,
  unit: mark.unit,
});

export const noteId = date => `note/${date}`;

export const noteRecord = (date, text) =>
  record('note', noteId(date), { date, text });

export const slotRecord = ({ id, label, time, enabled, deleted = false }) =>
  record('slot', `slot/${id}`, { slot: id, label, time, enabled, deleted });

export const preferencesRecord = ({ snoozeMin, followUp, showNames }) =>
  record('preferences', PREFERENCES_ID, { snoozeMin, followUp, showNames });

export const allergiesRecord = text =>
  record('allergies', ALLERGIES_ID, { text });

export const dispensingRecord = (id, fields) =>
  record('dispensing', id, {
    pharmacyId: null,
    prescriberName: '',
    withdrawn: false,
    ...fields,
  });

/** A barcode seen before, so that it prefills at once and offline. */
export const productRecord = (code, details) =>
  record('product', `product/${code}`, { code, details });
