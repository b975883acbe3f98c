// Each file in access/ lists rows of { route, statuses, request }. `request`
// is given the people below, sets things up and returns { path, body }.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { DAY } from '../../rules/dates.js';
import { forAnyone } from './support/access.js';
import {
  caller,
  makePatient,
  makeStaff,
  OTHER_STORE,
  standInFor,
} from './support/index.js';

const FOLDER = new URL('access/', import.meta.url);
const tables = await Promise.all(
  readdirSync(FOLDER).map(file => import(new URL(file, FOLDER))),
);
const rows = tables.flatMap(table => table.default);

const routesOf = router =>
  router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map(
        method => `${method.toUpperCase()} /api${route.path}`,
      );
    }
    return handle.stack ? routesOf(handle) : [];
  });

const peopleOf = async standIn => {
  const linked = { idLinked: true, memberLinked: true };
  return {
    patient: await makePatient(standIn, linked),
    otherPatient: await makePatient(standIn, linked),
    staff: await makeStaff(standIn),
    otherStaff: await makeStaff(standIn, OTHER_STORE),
  };
};

const expiredToken = async ({ app, clock }, { profile }) => {
  clock.advance(-31 * DAY);
  const { token } = await app.locals.context.sessions.issue(profile);
  clock.advance(31 * DAY);
  return token;
};

test('every route has a row in the access table', async t => {
  const { app } = await standInFor(t);
  assert.deepEqual(
    [...new Set(rows.map(row => row.route))].sort(),
    routesOf(app.router).sort(),
  );
});

for (const { route, statuses, request } of rows) {
  test(`${route} answers only those it should`, async t => {
    const [method, pattern] = route.split(' ');
    const answers = {};
    for (const who of Object.keys(forAnyone())) {
      const standIn = await standInFor(t, { idProvider: true });
      const people = await peopleOf(standIn);
      const { path = pattern, body } =
        (await request?.({ standIn, ...people })) ?? {};
      const owner = statuses.patient < 400 ? people.patient : people.staff;
      const token =
        who === 'expired'
          ? await expiredToken(standIn, owner)
          : people[who]?.token;
      const reply = await caller(standIn, token)(method, path, body);
      answers[who] = reply.status;
      if (reply.status >= 400 || who === 'otherPatient') {
        const { id, email, memberNo } = people.patient.profile;
        assert.doesNotMatch(
          JSON.stringify(reply.body),
          new RegExp(`${id}|${email}|${memberNo}`),
        );
      }
    }
    assert.deepEqual(answers, statuses);
  });
}
