import { SAMPLE_PASSWORD, SAMPLE_PATIENT } from '../../local/samples.js';
import { forAnyone, forPatients, forSignedIn } from '../support/access.js';
import { caller } from '../support/index.js';
import { confirmedFlow } from '../support/thirdPartyId.js';

const sending = body => () => ({ body });

export default [
  {
    route: 'POST /api/auth/sign-up',
    request: sending({ email: 'new@example.com', password: SAMPLE_PASSWORD }),
    statuses: forAnyone(201),
  },
  {
    route: 'POST /api/auth/sign-in',
    request: sending({
      email: SAMPLE_PATIENT.email,
      password: SAMPLE_PASSWORD,
    }),
    statuses: forAnyone(200),
  },
  { route: 'POST /api/auth/renew', statuses: forSignedIn(200) },
  { route: 'POST /api/auth/sign-out', statuses: forSignedIn(204) },
  { route: 'GET /api/me', statuses: forSignedIn(200) },
  { route: 'DELETE /api/me', statuses: forPatients(204) },
  {
    route: 'POST /api/me/member',
    request: ({ standIn, patient, otherPatient }) => {
      standIn.app.locals.context.users.setMemberNo(otherPatient.id, null);
      return { body: patient.profile };
    },
    statuses: forPatients(200, 400),
  },
  {
    route: 'POST /api/id/sign-in/start',
    request: sending({ returnTo: 'web' }),
    statuses: forAnyone(200),
  },
  {
    route: 'POST /api/id/link/start',
    request: sending({ returnTo: 'web' }),
    statuses: forPatients(200),
  },
  { route: 'GET /api/id/callback', statuses: forAnyone(302) },
  {
    route: 'POST /api/id/sign-in/finish',
    request: async ({ standIn }) => ({
      body: await confirmedFlow(caller(standIn), 'sign-in', 'someone'),
    }),
    statuses: forAnyone(200),
  },
  {
    route: 'POST /api/id/link/finish',
    request: async ({ standIn, patient }) => {
      standIn.app.locals.context.users.setAuthSubject(patient.id, null);
      return { body: await confirmedFlow(patient.call, 'link', 'someone') };
    },
    statuses: forPatients(200, 400),
  },
];
