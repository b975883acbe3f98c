// A backup is one JSON object: { app, format, exportedAt, records, checksum }.
// The checksum is the CRC-32 of the records' canonical texts, one after another.
import crc32 from 'crc-32';
import { instant } from './fields.js';
import { LIMITS } from './limits.js';
import { recordSchema } from './recordSchema.js';
import { Refusal } from './refusal.js';

const APP = 'medicine-history-tracker';
const FORMAT = 1;
const CHECKED_AT_ONCE = 2000;

export const checkBackupSize = bytes => {
  if (bytes > LIMITS.backupBytes) {
    throw new Refusal(
      `A backup file can be at most ${LIMITS.backupBytes / 1024 / 1024} MB.`,
    );
  }
};

// Keys are sorted, so a file that a JSON tool has saved again still restores.
const canonical = value =>
  value && typeof value === 'object'
    ? `{${Object.keys(value)
        .sort()
        .map(key => `${key}:${canonical(value[key])}`)}}`
    : value;

const withRecord = (checksum, record) =>
  crc32.str(canonical(record).normalize(), checksum);

/** Collects records with `add`; `text` gives the file. */
export const startBackup = exportedAt => {
  const lines = [];
  let checksum = 0;
  return {
    add: records => {
      for (const { unsent, ...record } of records) {
        checksum = withRecord(checksum, record);
        lines.push(JSON.stringify(record));
      }
    },
    text: () =>
      `{"app":"${APP}","format":${FORMAT},"exportedAt":${exportedAt},"checksum":${checksum},"records":[\n${lines.join(',\n')}\n]}\n`,
  };
};

const refuse = cause => {
  throw new Refusal(`${cause} Nothing was changed.`);
};

const parseFile = text => {
  try {
    // Trimming also takes off the byte order mark that Windows editors add.
    return JSON.parse(text.trim());
  } catch {
    return text.slice(0, 200).includes(APP)
      ? refuse('This backup is damaged or cut short.')
      : null;
  }
};

/** Resolves to { exportedAt, records } once all is checked, awaiting `onProgress(share)` on the way. */
export const readBackup = async (text, onProgress) => {
  const file = parseFile(text);
  if (file?.app !== APP) {
    refuse('This file is not a Medicine History backup.');
  }
  if (file.format > FORMAT) {
    refuse(
      'This backup is from a newer version of the app. Update the app first.',
    );
  }
  if (
    file.format !== FORMAT ||
    !Array.isArray(file.records) ||
    !instant.safeParse(file.exportedAt).success
  ) {
    refuse('This backup is damaged.');
  }
  const records = [];
  let checksum = 0;
  for (const raw of file.records) {
    const { data, error } = recordSchema.safeParse(raw);
    if (error) {
      const field = error.issues[0].path.join('.') || 'content';
      refuse(
        `This backup is damaged: entry ${records.length + 1} has a wrong ${field}.`,
      );
    }
    checksum = withRecord(checksum, raw);
    if (records.push(data) % CHECKED_AT_ONCE === 0) {
      await onProgress(records.length / file.records.length);
    }
  }
  if (checksum !== file.checksum) {
    refuse('This backup is damaged: it has changed since it was saved.');
  }
  return { exportedAt: file.exportedAt, records };
};

export const countContents = records => {
  const count = isCounted => records.filter(isCounted).length;
  return {
    medicines: count(({ kind, deleted }) => kind === 'medicine' && !deleted),
    marks: count(
      ({ kind, status }) => kind === 'mark' && status !== 'unmarked',
    ),
    notes: count(({ kind, text }) => kind === 'note' && text !== ''),
  };
};
