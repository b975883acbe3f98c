import { readdirSync, readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { Refusal } from '../../rules/refusal.js';

const MIGRATIONS = new URL('migrations/', import.meta.url);

const migrate = db => {
  const files = readdirSync(MIGRATIONS)
    .filter(name => name.endsWith('.sql'))
    .sort();
  const applied = () => db.pragma('user_version', { simple: true });
  if (applied() > files.length) {
    throw new Refusal(
      `${db.name} was written by a newer version of the server. Upgrade the server to open it.`,
    );
  }
  if (applied() < files.length) {
    db.transaction(() => {
      for (const file of files.slice(applied())) {
        db.exec(readFileSync(new URL(file, MIGRATIONS), 'utf8'));
      }
      db.pragma(`user_version = ${files.length}`);
    }).immediate();
  }
};

/**
 * Opens a database file, or ':memory:', and brings its tables up to date.
 * Waiting for another writer stalls every request, so by default it is brief.
 */
export const openDatabase = (file, { waitMs = 250 } = {}) => {
  const db = new Database(file, { timeout: waitMs });
  db.pragma('journal_mode = WAL');
  // A reply tells a phone that it may stop sending, so commits reach the disk first.
  db.pragma('synchronous = FULL');
  db.pragma('foreign_keys = ON');
  db.pragma('secure_delete = ON');
  migrate(db);
  return db;
};
