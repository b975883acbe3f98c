import { localDate } from '../../rules/dates';
import { medicinesFrom } from '../../rules/medicines';
import { DEFAULT_PREFERENCES, PREFERENCES_ID } from '../../rules/records';
import { markedDates } from '../../rules/reminderSlots';
import { slotsFrom } from '../../rules/slots';
import { currentZone } from '../device/clock';
import { openNotebook } from '../storage/notebook';

/** What reminders are planned from. It comes from storage, as there may be no store. */
export const readView = async owner => {
  const notebook = openNotebook(owner);
  const zone = currentZone();
  const { records, days } = await notebook.load(
    ...markedDates(localDate(Date.now(), zone)),
  );
  return {
    owner,
    days,
    medicines: medicinesFrom(records),
    slots: slotsFrom(records.filter(({ kind }) => kind === 'slot')),
    preferences:
      records.find(({ id }) => id === PREFERENCES_ID) ?? DEFAULT_PREFERENCES,
    zone,
    now: Date.now(),
  };
};
