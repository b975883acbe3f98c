// The production server. It imports nothing from local/ or standIn.js.
import pino from 'pino';
import { Refusal } from '../rules/refusal.js';
import { createApp } from './app.js';
import { runCommand, stopOnSignal } from './command.js';
import { openDatabase } from './database/open.js';
import { isTryOut } from './database/tryOutMark.js';
import { listen } from './http/listen.js';
import { databaseFile, productionSettings } from './settings.js';

runCommand(async () => {
  const settings = productionSettings(process.env);
  const db = openDatabase(databaseFile(process.env));
  if (isTryOut(db)) {
    throw new Refusal(
      `${db.name} holds the sample accounts of "npm start". Set DATA_DIR to another folder.`,
    );
  }
  // A write for each line would cost more than a product lookup does.
  const log = pino(
    pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 }),
  );
  const { server, url } = await listen(settings.port, settings.host);
  server.on('request', createApp({ db, now: Date.now, settings, log }));
  stopOnSignal(server, db);
  log.info({ url }, 'listening');
  if (!settings.thirdPartyId) {
    log.warn(
      'OIDC_ISSUER is not set, so nobody can link an ID or share a record',
    );
  }
});
