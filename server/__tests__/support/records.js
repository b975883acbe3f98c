import {
  markRecord,
  medicineRecord,
  noteRecord,
} from '../../../rules/records.js';

export const NOW = Date.UTC(2027, 1, 10, 9);

export const stamped = (record, updatedAt = NOW, deviceId = 'phone') => ({
  ...record,
  updatedAt,
  deviceId,
});

export const aMedicine = (fields, ...stamp) =>
  stamped(medicineRecord('aspirin', { name: 'Aspirin', ...fields }), ...stamp);

export const aMark = (fields, ...stamp) =>
  stamped(
    markRecord({
      medicineId: 'aspirin',
      date: '2027-02-10',
      slot: 'morning',
      status: 'taken',
      markedAt: NOW,
      amount: 1,
      unit: 'tablet',
      ...fields,
    }),
    ...stamp,
  );

export const aNote = (text, ...stamp) =>
  stamped(noteRecord('2027-02-10', text), ...stamp);

export const sync = async ({ call }, records = [], cursor = null) =>
  (await call('POST', '/api/sync', { cursor, records })).body;

export const pullPages = async patient => {
  const pages = [await sync(patient)];
  while (pages.at(-1).remaining) {
    pages.push(await sync(patient, [], pages.at(-1).cursor));
  }
  return pages;
};

export const pullAll = async patient =>
  (await pullPages(patient)).flatMap(page => page.records);
