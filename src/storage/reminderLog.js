import { smallValues } from './smallValues';
import { DamagedValue, remove } from './values';

const PREFIX = 'device/';
const NAME = 'reminders';
const values = smallValues(PREFIX);

/** A damaged log is dropped: it is not worth stopping every alarm for. */
export const readReminderLog = () =>
  values.read(NAME).catch(async error => {
    if (!(error instanceof DamagedValue)) {
      throw error;
    }
    await remove([PREFIX + NAME]);
    return null;
  });

export const writeReminderLog = log => values.update(NAME, () => log);
