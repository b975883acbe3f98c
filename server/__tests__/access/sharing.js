import { forPatients, forStaff } from '../support/access.js';
import { enterCode, newCode, shareWith, ZONE } from '../support/sharing.js';

export default [
  {
    route: 'POST /api/share',
    request: () => ({ body: { zone: ZONE } }),
    statuses: forPatients(201),
  },
  { route: 'GET /api/share', statuses: forPatients(200) },
  { route: 'DELETE /api/share', statuses: forPatients(204) },
  {
    route: 'POST /api/shared-records',
    request: async ({ patient, staff }) => {
      const code = await newCode(patient);
      await enterCode(staff, code);
      return { body: { code } };
    },
    statuses: forStaff(200, 409),
  },
  {
    route: 'GET /api/shared-records/:id',
    request: async ({ patient, staff }) => ({
      path: `/api/shared-records/${await shareWith(patient, staff)}`,
    }),
    statuses: forStaff(200, 404),
  },
];
