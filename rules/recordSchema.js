import * as z from 'zod';
import * as field from './fields.js';
import { LIMITS } from './limits.js';
import * as build from './records.js';

const medicineId = field.id;

// Deleting is final, so it is closed to kinds whose ids are used again.
const DELETABLE = { deleted: z.boolean() };

// Each kind's fields, and the id that those fields must give.
const KINDS = {
  medicine: [
    {
      ...DELETABLE,
      ...field.medicineText,
      id: field.id,
      source: field.source,
      dispensingId: field.id.nullable(),
      dispensedOn: field.date.nullable(),
      // The name and strength as dispensed, by which a refill is known after a rename.
      dispensedAs: field.freeText,
      productCode: field.productCode.nullable(),
      ingredients: field.ingredients.nullable(),
      lookupPending: z.boolean(),
      isSupply: z.boolean(),
      deletedOn: field.date.optional(),
    },
    ({ id }) => id,
  ],
  course: [
    {
      medicineId,
      startDate: field.date,
      endDate: field.date.nullable(),
      stoppedOn: field.date.nullable(),
    },
    course => build.courseRecord(course.medicineId, course).id,
  ],
  version: [
    {
      medicineId,
      from: field.date.nullable(),
      plan: field.plan.nullable(),
      setAt: field.instant,
    },
    version => build.versionRecord(version.medicineId, version).id,
  ],
  hiding: [
    { medicineId, hiddenOn: field.date.nullable() },
    hiding => build.hidingRecord(hiding.medicineId).id,
  ],
  reminder: [
    { medicineId, enabled: z.boolean() },
    reminder => build.reminderRecord(reminder.medicineId).id,
  ],
  pack: [
    {
      ...DELETABLE,
      medicineId,
      key: field.id,
      quantity: field.quantity,
      unit: field.unit,
      addedOn: field.date,
      takenBefore: z.number().min(0),
      dispensingId: field.id.nullable(),
    },
    pack => build.packRecord(pack.medicineId, pack).id,
  ],
  mark: [
    {
      medicineId,
      date: field.date,
      slot: field.id,
      status: z.enum(['unmarked', 'taken', 'skipped']),
      markedAt: field.instant.nullable(),
      amount: field.dose,
      unit: field.unit,
    },
    build.markId,
  ],
  note: [
    { date: field.date, text: field.conditionNote },
    note => build.noteId(note.date),
  ],
  slot: [
    {
      ...DELETABLE,
      slot: field.id,
      label: field.text(LIMITS.slotLabel).min(1),
      time: field.time,
      enabled: z.boolean(),
    },
    ({ slot }) => build.slotRecord({ id: slot }).id,
  ],
  preferences: [
    {
      snoozeMin: z.literal([5, 10, 15]),
      followUp: z.boolean(),
      showNames: z.boolean(),
    },
    () => build.PREFERENCES_ID,
  ],
  allergies: [{ text: field.freeText }, () => build.ALLERGIES_ID],
  dispensing: [
    {
      ...DELETABLE,
      id: field.id,
      source: field.source,
      pharmacyId: field.text(LIMITS.name).nullable(),
      pharmacyName: field.text(LIMITS.name),
      prescriberName: field.text(LIMITS.name),
      dispensedOn: field.date,
      importedAt: field.instant,
      withdrawn: z.boolean(),
      // The medicine that each line became, or added stock to.
      lines: z.array(z.object({ name: field.name, medicineId })).max(200),
    },
    ({ id }) => id,
  ],
  product: [
    { code: field.productCode, details: field.productDetails },
    product => build.productRecord(product.code).id,
  ],
};

/** A record as it is synced and backed up. Parsing drops unknown fields, such as `unsent`. */
export const recordSchema = z.discriminatedUnion(
  'kind',
  Object.entries(KINDS).map(([kind, [fields, idOf]]) =>
    z
      .object({
        kind: z.literal(kind),
        id: z.string(),
        updatedAt: field.instant,
        deviceId: field.id,
        deleted: z.literal(false),
        ...fields,
      })
      .refine(record => record.id === idOf(record), {
        path: ['id'],
        error: 'The id does not match the record.',
      }),
  ),
);
