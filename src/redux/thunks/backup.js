import {
  checkBackupSize,
  countContents,
  readBackup,
  startBackup,
} from '../../../rules/backup';
import { addDays, daysFrom, lastDayOf, monthOf } from '../../../rules/dates';
import { newTwinOf } from '../../../rules/doubling';
import { historyBetween } from '../../../rules/history';
import { CSV_HEAD, historyLines } from '../../../rules/historyCsv';
import { LIMITS } from '../../../rules/limits';
import { checkRunningLimit, medicinesFrom } from '../../../rules/medicines';
import { supersedes } from '../../../rules/merge';
import { chooseFile, exportFile } from '../../device/files';
import { paced } from '../../utils/progress';
import { selectToday, selectZone } from '../slices/deviceSlice';
import {
  selectMedicines,
  selectRecords,
  selectSlots,
} from '../slices/notebookSlice';
import { loadNotebook, notebookOf } from './notebook';

const RESTORED_AT_ONCE = 4000;

export const exportBackup = onProgress => async (dispatch, getState) => {
  const report = paced(onProgress);
  const backup = startBackup(Date.now());
  await notebookOf(getState()).eachPage((records, share) => {
    backup.add(records);
    return report(share);
  });
  const text = backup.text();
  // A file that could not be restored would be false comfort.
  checkBackupSize(new TextEncoder().encode(text).length);
  await exportFile({
    name: `medicine-backup-${selectToday(getState())}.json`,
    mimeType: 'application/json',
    text,
  });
};

export const exportHistory = onProgress => async (dispatch, getState) => {
  const report = paced(onProgress);
  const state = getState();
  const notebook = notebookOf(state);
  const today = selectToday(state);
  const medicines = medicinesFrom(await notebook.readAllMedicines());
  const names = {
    medicineById: new Map(medicines.map(medicine => [medicine.id, medicine])),
    slots: selectSlots(state),
    zone: selectZone(state),
  };
  const [first] = [
    today,
    ...medicines.map(medicine => medicine.startDate),
    ...(await notebook.readMonths()).map(month => `${month}-01`),
  ].sort();
  const last = addDays(today, LIMITS.daysAhead);

  let text = CSV_HEAD;
  for (let from = first; from <= last;) {
    const to = lastDayOf(monthOf(from));
    const days = await notebook.readDays(from, to);
    text += historyLines(
      historyBetween(from, to, { medicines, days, today }),
      names,
    );
    await report(daysFrom(first, from) / daysFrom(first, last));
    from = addDays(to, 1);
  }
  await exportFile({
    name: `dose-history-${today}.csv`,
    mimeType: 'text/csv',
    text,
  });
};

// On a new phone, people type their medicines in again before they find the backup.
const namesDoubledBy = (changes, state) => {
  const today = selectToday(state);
  const ids = new Set(selectMedicines(state).map(({ id }) => id));
  const merged = medicinesFrom([...selectRecords(state), ...changes]);
  const medicines = merged.filter(({ id }) => ids.has(id));
  const doubled = merged.filter(
    one => !ids.has(one.id) && newTwinOf(one, null, { medicines, today }),
  );
  return [...new Set(doubled.map(({ name }) => name))];
};

/** Reads a chosen file and changes nothing. Resolves to a preview for `restoreBackup`, or null. */
export const previewBackup = onProgress => async (dispatch, getState) => {
  const text = await chooseFile(checkBackupSize);
  if (text === null) {
    return null;
  }
  const report = paced(onProgress);
  await report(0);
  const { exportedAt, records } = await readBackup(text, share =>
    report(share * 0.8),
  );

  const newer = new Map(records.map(record => [record.id, record]));
  await notebookOf(getState()).eachPage((stored, share) => {
    for (const record of stored) {
      if (newer.has(record.id) && !supersedes(newer.get(record.id), record)) {
        newer.delete(record.id);
      }
    }
    return report(0.8 + share * 0.2);
  });
  const changes = [...newer.values()];
  return {
    exportedAt,
    holds: countContents(records),
    brings: countContents(changes),
    doubled: namesDoubledBy(changes, getState()),
    changes,
  };
};

/** Merging is safe to repeat, so a restore that fails part-way is finished by running it again. */
export const restoreBackup =
  ({ changes }, onProgress) =>
  async (dispatch, getState) => {
    const report = paced(onProgress);
    const state = getState();
    const notebook = notebookOf(state);
    const undated = changes.filter(record => !record.date);
    const dated = changes.filter(record => record.date);
    checkRunningLimit(
      selectMedicines(state),
      medicinesFrom([...selectRecords(state), ...undated]),
      selectToday(state),
    );
    await report(0);
    // All in one go, so that no medicine is left with half of its schedule.
    await notebook.merge(undated, { unsent: true });
    for (let done = 0; done < dated.length; done += RESTORED_AT_ONCE) {
      await report(done / dated.length);
      await notebook.merge(dated.slice(done, done + RESTORED_AT_ONCE), {
        unsent: true,
      });
    }
    await dispatch(loadNotebook());
  };
