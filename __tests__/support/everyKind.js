import * as build from '../../rules/records';

const ID = 'prednisolone';
const AT = Date.UTC(2027, 0, 30, 23, 5);

const mark = (date, slot, status, amount) =>
  build.markRecord({
    medicineId: ID,
    unit: 'capsule',
    markedAt: status === 'unmarked' ? null : AT,
    ...{ date, slot, status, amount },
  });

/** Records of every kind, with every field off its default. */
export const EVERY_KIND = [
  build.medicineRecord(ID, {
    name: 'プレドニゾロン "見本"',
    dispensedAs: 'プレドニゾロン錠5mg',
    source: 'qr',
    dispensingId: 'statement',
    dispensedOn: '2027-01-30',
    strength: '5 mg',
    usageText: '分２ 朝夕食後',
    effects: 'Calms inflammation',
    precautions: 'Do not stop suddenly',
    notes: 'With food\n😷',
    quantity: 60,
    quantityUnit: 'capsule',
    productCode: '9520000000011',
    ingredients: ['Prednisolone'],
  }),
  build.courseRecord(ID, {
    startDate: '2027-01-31',
    endDate: '2027-03-09',
    stoppedOn: '2027-03-10',
  }),
  build.versionRecord(ID, {
    from: null,
    setAt: AT,
    plan: {
      slots: ['morning', 'tea', 'asNeeded'],
      dose: 2,
      slotDoses: { tea: 0.5 },
      unit: 'capsule',
      repeat: { kind: 'cycle', on: 5, off: 2, anchor: '2027-01-31' },
    },
  }),
  build.versionRecord(ID, {
    from: '2027-02-14',
    setAt: AT,
    plan: {
      slots: ['morning'],
      dose: 1,
      slotDoses: {},
      unit: 'capsule',
      repeat: { kind: 'weekdays', weekdays: [1, 4] },
    },
  }),
  build.hidingRecord(ID, '2027-03-01'),
  build.reminderRecord(ID, false),
  build.packRecord(ID, {
    key: 'refill',
    quantity: 30,
    unit: 'capsule',
    addedOn: '2027-02-07',
    takenBefore: 4.5,
    dispensingId: 'statement',
  }),
  mark('2027-01-31', 'morning', 'taken', 2),
  mark('2027-02-01', 'morning', 'skipped', 2),
  mark('2027-02-01', 'tea', 'taken', 0.5),
  mark('2027-02-01', 'asNeeded-1', 'taken', 2),
  mark('2027-02-02', 'tea', 'unmarked', 0.5),
  build.medicineRecord('needles', {
    name: 'Pen needles',
    isSupply: true,
    lookupPending: true,
    deleted: true,
    deletedOn: '2027-02-03',
  }),
  build.courseRecord('needles', { startDate: '2027-01-31', endDate: null }),
  build.noteRecord('2027-02-01', 'めまい, then "better"'),
  build.slotRecord({
    id: 'tea',
    label: 'Tea time',
    time: '15:30',
    enabled: false,
  }),
  build.preferencesRecord({ snoozeMin: 15, followUp: true, showNames: true }),
  build.allergiesRecord('Penicillin'),
  build.dispensingRecord('statement', {
    source: 'qr',
    pharmacyId: 'central',
    pharmacyName: '見本薬局',
    prescriberName: 'Sample Clinic',
    dispensedOn: '2027-01-30',
    importedAt: AT,
    withdrawn: true,
    lines: [{ name: 'プレドニゾロン "見本"', medicineId: ID }],
  }),
  build.productRecord('9520000000011', {
    name: 'Sample',
    dose: 2,
    unit: 'capsule',
  }),
];
