import { forPatients, forStaff } from '../support/access.js';
import { aDispensing, publish } from '../support/dispensings.js';

const afterPublishing = async ({ staff, patient }) => {
  await publish(staff, patient);
};

export default [
  {
    route: 'POST /api/dispensings/find-patient',
    request: ({ patient }) => ({ body: patient.profile }),
    statuses: forStaff(200),
  },
  {
    route: 'POST /api/dispensings',
    request: ({ patient }) => ({ body: aDispensing(patient) }),
    statuses: forStaff(201),
  },
  {
    route: 'GET /api/dispensings/recent',
    request: afterPublishing,
    statuses: forStaff(200),
  },
  {
    route: 'POST /api/dispensings/:id/withdraw',
    request: async ({ staff, patient }) => {
      const { id } = await publish(staff, patient);
      return { path: `/api/dispensings/${id}/withdraw` };
    },
    statuses: forStaff(200, 404),
  },
  {
    route: 'GET /api/dispensings',
    request: afterPublishing,
    statuses: forPatients(200),
  },
];
