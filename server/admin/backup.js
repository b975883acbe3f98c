import {
  chmodSync,
  copyFileSync,
  existsSync,
  renameSync,
  rmSync,
} from 'node:fs';
import Database from 'better-sqlite3';
import { Refusal } from '../../rules/refusal.js';
import { openDatabase } from '../database/open.js';
import { digestOf } from '../secrets.js';

const DATABASE_PARTS = ['', '-wal', '-shm'];

/** Writes one moment's state, images included, while the server goes on writing. */
export const backUp = (db, file) => {
  if (existsSync(file)) {
    throw new Refusal(`${file} already exists. Name a new file.`);
  }
  const partial = `${file}.partial`;
  rmSync(partial, { force: true });
  db.prepare('VACUUM INTO ?').run(partial);
  renameSync(partial, file);
  return [`Backed up to ${file}.`];
};

const isDamage = error => /^SQLITE_(CORRUPT|NOTADB|ERROR)/.test(error.code);

/** What `read` gives, or null when the file is missing or damaged. */
const inspect = (file, read) => {
  if (!existsSync(file)) {
    return null;
  }
  const db = new Database(file, { timeout: 0 });
  try {
    return read(db);
  } catch (error) {
    if (isDamage(error)) {
      return null;
    }
    throw error.code === 'SQLITE_BUSY'
      ? new Refusal('The database is in use. Stop the server, then restore.')
      : error;
  } finally {
    db.close();
  }
};

const deletionsIn = db =>
  db.prepare('SELECT digest FROM deleted_accounts').pluck().all();

const isWhole = db =>
  db.pragma('integrity_check', { simple: true }) === 'ok' && deletionsIn(db);

// A backup would bring back deleted accounts, ended sessions and stopped sharing.
const repeatEndings = (file, deletions) => {
  const db = openDatabase(file);
  const insert = db.prepare(
    'INSERT OR IGNORE INTO deleted_accounts VALUES (?)',
  );
  db.function('digest_of', digestOf);
  db.transaction(() => {
    deletions.forEach(digest => insert.run(digest));
    db.exec(`DELETE FROM users WHERE digest_of(id) IN deleted_accounts;
             DELETE FROM sessions;
             DELETE FROM shares`);
  })();
  db.close();
};

/** Puts a backup in the database's place, and keeps what was there beside it. */
export const restore = (backup, file) => {
  if (!existsSync(backup)) {
    throw new Refusal(`There is no file at ${backup}.`);
  }
  const deletions = inspect(file, db => {
    // This fails while any other process has the database open.
    db.pragma('journal_mode = DELETE');
    return deletionsIn(db);
  });
  const staged = `${file}.restoring`;
  const replaced = `${file}.replaced-${Date.now()}`;
  try {
    copyFileSync(backup, staged);
    chmodSync(staged, 0o600);
    if (!inspect(staged, isWhole)) {
      throw new Refusal(
        `${backup} is damaged or is not a backup. Nothing was changed.`,
      );
    }
    repeatEndings(staged, deletions ?? []);
    for (const part of DATABASE_PARTS.filter(one => existsSync(file + one))) {
      renameSync(file + part, replaced + part);
    }
    renameSync(staged, file);
  } finally {
    DATABASE_PARTS.forEach(part => rmSync(staged + part, { force: true }));
  }
  return [
    `Restored ${backup}. Everyone has to sign in again.`,
    !deletions &&
      'With no earlier database to read, accounts deleted since this backup are back.',
    existsSync(replaced) &&
      `The earlier database is now ${replaced}. Delete it once all is well.`,
  ].filter(Boolean);
};
