import { forPatients } from '../support/access.js';
import { aNote, sync } from '../support/records.js';

export default [
  {
    route: 'POST /api/sync',
    request: async ({ patient }) => {
      await sync(patient, [aNote(`Written by ${patient.email}`)]);
      return { body: { cursor: null, records: [], userId: patient.id } };
    },
    statuses: forPatients(200),
  },
];
