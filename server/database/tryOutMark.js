// Sample accounts have a published password, so a database that holds them is
// marked, and the production server refuses it. The mark travels with backups.
const TRY_OUT = 0x54525931;

export const markAsTryOut = db => db.pragma(`application_id = ${TRY_OUT}`);

export const isTryOut = db =>
  db.pragma('application_id', { simple: true }) === TRY_OUT;
