#!/usr/bin/env node
// Serves the app on this computer alone, with sample data and a local ID provider.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import pino from 'pino';
import { Refusal } from '../rules/refusal.js';
import { createApp } from '../server/app.js';
import { runCommand, stopOnSignal } from '../server/command.js';
import { openDatabase } from '../server/database/open.js';
import { isTryOut } from '../server/database/tryOutMark.js';
import { WEB_ROOT } from '../server/http/browserApp.js';
import { listen } from '../server/http/listen.js';
import { localIdProvider } from '../server/local/idProvider.js';
import { SAMPLE_PRODUCTS } from '../server/local/sampleProducts.js';
import * as samples from '../server/local/samples.js';
import { isBlank, seedSamples } from '../server/local/seed.js';
import { randomSecret } from '../server/secrets.js';
import { commonSettings, databaseFile } from '../server/settings.js';

// Kept, so that a restart signs nobody out.
const secretIn = folder => {
  const file = join(folder, 'token-secret');
  if (!existsSync(file)) {
    writeFileSync(file, randomSecret());
  }
  return readFileSync(file, 'utf8');
};

const welcome = (url, folder) => {
  const staff = samples.SAMPLE_STAFF.map(({ email }) => email);
  const members = samples.SAMPLE_MEMBERS.slice(1).map(
    ({ memberNo, birthDate }) => `${memberNo} (born ${birthDate})`,
  );
  const codes = SAMPLE_PRODUCTS.slice(0, 3).map(({ code }) => code);
  return `
Medicine History Tracker is running at ${url}

  Sample patient    ${samples.SAMPLE_PATIENT.email}
  Sample staff      ${staff.join(', ')}
  Their password    ${samples.SAMPLE_PASSWORD}
  Third-party ID    ${samples.SAMPLE_PATIENT.idName}, or any new name
  Members to link   ${members.join(', ')}
  Barcodes to type  ${codes.join(', ')}

Data is kept in ${folder}. Press Ctrl-C to stop.`;
};

runCommand(async () => {
  const common = commonSettings(process.env);
  const db = openDatabase(databaseFile(process.env));
  if (!isTryOut(db) && !isBlank(db)) {
    throw new Refusal(
      `${db.name} holds real data, so sample accounts will not be added to it. Set DATA_DIR to another folder, or use "npm run server".`,
    );
  }
  const folder = dirname(db.name);
  const { server, url } = await listen(common.port);
  const provider = localIdProvider(url);
  const settings = {
    ...common,
    ...provider.settings,
    tokenSecret: secretIn(folder),
  };
  const app = createApp({
    db,
    now: Date.now,
    settings,
    log: pino({ level: 'warn' }),
  });
  const handler = provider.beside(app);
  const seeded = isTryOut(db) || seedSamples(app.locals.context);
  server.on('request', async (req, res) => {
    await seeded;
    handler(req, res);
  });
  await seeded;
  stopOnSignal(server, db);
  console.log(welcome(url, folder));
  if (!existsSync(WEB_ROOT)) {
    console.warn(
      'Only the API is being served. Run "npm run build:web" for the app.',
    );
  }
});
