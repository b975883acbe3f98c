import { upserter } from '../database/upsert.js';

const COLUMNS = [
  'id',
  'name',
  'city',
  'address',
  'hours',
  'accepts_prescriptions',
];

const pharmacyOf = ({ accepts_prescriptions: accepts, ...row }) => ({
  ...row,
  acceptsPrescriptions: accepts === 1,
});

export const pharmacyStore = db => {
  const upsert = upserter(db, 'pharmacies', COLUMNS);
  const all = db.prepare(`SELECT ${COLUMNS} FROM pharmacies ORDER BY name, id`);
  const accepting = db.prepare(
    'SELECT 1 FROM pharmacies WHERE id = ? AND accepts_prescriptions',
  );
  return {
    save: ({ id, name, city, address, hours, acceptsPrescriptions }) =>
      upsert([id, name, city, address, hours, Number(acceptsPrescriptions)]),
    all: () => all.all().map(pharmacyOf),
    acceptsPrescriptions: id => accepting.get(id) !== undefined,
  };
};
