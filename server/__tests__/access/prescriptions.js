import { forPatients, forSignedIn, forStaff } from '../support/access.js';
import { send, uploadForm } from '../support/prescriptions.js';

const SENDER_AND_STORE = { ...forSignedIn(404), patient: 200, staff: 200 };

// The note names the patient, so that a reply which leaks it is caught.
const sendNamed = patient => send(patient, { note: `From ${patient.email}` });

const afterSending = async ({ patient }) => {
  await sendNamed(patient);
};

const toRequest =
  (suffix, makeBody) =>
  async ({ patient }) => ({
    path: `/api/prescriptions/${await sendNamed(patient)}${suffix}`,
    body: await makeBody?.(),
  });

export default [
  {
    route: 'PUT /api/prescriptions/:id',
    request: toRequest('', uploadForm),
    statuses: forPatients(200, 409),
  },
  {
    route: 'GET /api/prescriptions',
    request: afterSending,
    statuses: forPatients(200),
  },
  { route: 'GET /api/queue', request: afterSending, statuses: forStaff(200) },
  {
    route: 'GET /api/prescriptions/:id',
    request: toRequest(''),
    statuses: SENDER_AND_STORE,
  },
  {
    route: 'GET /api/prescriptions/:id/images/:position',
    request: toRequest('/images/1'),
    statuses: SENDER_AND_STORE,
  },
  {
    route: 'PUT /api/prescriptions/:id/status',
    request: toRequest('/status', () => ({ status: 'cancelled' })),
    statuses: forPatients(200, 404),
  },
  {
    route: 'PUT /api/prescriptions/:id/status',
    request: toRequest('/status', () => ({ status: 'received' })),
    statuses: forStaff(200, 404),
  },
  {
    route: 'GET /api/events',
    request: afterSending,
    statuses: forPatients(200),
  },
];
