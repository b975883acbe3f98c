import { randomUUID } from 'node:crypto';

/** A line as staff enter it: 1 tablet each morning for 28 days. */
export const aLine = ({ plan, ...fields } = {}) => ({
  name: 'Sample Pressure Tablets',
  strength: '5 mg',
  usageText: 'After breakfast',
  effects: '',
  precautions: '',
  notes: '',
  quantity: 28,
  quantityUnit: 'tablet',
  startDate: '2027-02-10',
  days: 28,
  ...fields,
  plan: {
    slots: ['morning'],
    dose: 1,
    slotDoses: {},
    unit: 'tablet',
    repeat: { kind: 'daily' },
    ...plan,
  },
});

export const aDispensing = (patient, fields) => ({
  key: randomUUID(),
  memberNo: patient.profile.memberNo,
  dispensedOn: '2027-02-10',
  prescriberName: 'Sample Doctor',
  lines: [aLine()],
  ...fields,
});

export const publish = async (staff, patient, fields) =>
  (await staff.call('POST', '/api/dispensings', aDispensing(patient, fields)))
    .body.dispensing;

export const withdraw = (staff, { id }) =>
  staff.call('POST', `/api/dispensings/${id}/withdraw`);
