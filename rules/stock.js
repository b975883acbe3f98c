import { fromParts, toParts } from './amounts.js';
import { addDays, datesBetween, daysFrom } from './dates.js';
import { byDay } from './history.js';
import { LIMITS } from './limits.js';
import { isRunning, runningNamed } from './medicines.js';
import { dosesOn, versionOn } from './schedule.js';

const LOW_STOCK_DAYS = 3;
const LONG_TERM_DAYS = 28;

/** Taken totals are kept per medicine and unit, in the parts of amounts.js. */
export const totalKey = (medicineId, unit) => `${medicineId}/${unit}`;

export const amountTaken = (medicineId, unit, takenTotals) =>
  fromParts(takenTotals[totalKey(medicineId, unit)] ?? 0);

/** The unit that doses, and so stock, are counted in. */
export const doseUnit = (medicine, today) =>
  versionOn(medicine, today)?.plan.unit;

/** Null when it cannot be known: no quantity, or drops taken from a bottle in mL. */
export const remainingStock = (medicine, takenTotals, today) => {
  const unit = doseUnit(medicine, today);
  const supplies = [
    {
      quantity: medicine.quantity,
      unit: medicine.quantityUnit || unit,
      takenBefore: 0,
    },
    ...medicine.packs,
  ].filter(supply => supply.quantity !== null);
  if (!unit || !supplies.length || supplies.some(one => one.unit !== unit)) {
    return null;
  }
  // Doses taken from stock that was never entered do not come out of a later pack.
  const supplied = supplies
    .sort((a, b) => a.takenBefore - b.takenBefore)
    .reduce(
      (sum, one) =>
        Math.max(sum, toParts(one.takenBefore)) + toParts(one.quantity),
      0,
    );
  const taken = toParts(amountTaken(medicine.id, unit, takenTotals));
  return { amount: fromParts(Math.max(0, supplied - taken)), unit };
};

/** The first date with a dose that the stock does not cover, or null if there is none in sight. */
export const runOutDate = (
  medicine,
  stock,
  { today, days, horizon = LIMITS.days },
) => {
  let left = toParts(stock.amount);
  for (let ahead = 0; ahead <= horizon; ahead++) {
    const date = addDays(today, ahead);
    for (const dose of dosesOn(date, [medicine], days[date] ?? {})) {
      if (dose.status === 'unmarked' && dose.unit === stock.unit) {
        left -= toParts(dose.amount);
      }
    }
    if (left < 0) {
      return date;
    }
  }
  return null;
};

const isLongTerm = ({ source, startDate, endDate, stoppedOn }, today) => {
  // A scanned box is saved with no end, but a cold remedy is not for refilling.
  const lastDay = endDate ?? (source === 'barcode' ? today : null);
  return (
    lastDay === null ||
    (!stoppedOn && daysFrom(startDate, lastDay) + 1 >= LONG_TERM_DAYS)
  );
};

/** Long-term medicines with three days' stock or less and no next course waiting. */
export const runningLow = (medicines, takenTotals, { today, days }) => {
  // Skips are left out, so the notice cannot come and go while a dose is tapped.
  const taken = byDay(
    datesBetween(today, addDays(today, LOW_STOCK_DAYS + 1))
      .flatMap(date => Object.values(days[date] ?? {}))
      .filter(mark => mark.status === 'taken'),
  );
  // Once today's doses are taken, the three days begin tomorrow.
  const outlook = medicine => {
    const isDone = dosesOn(today, [medicine], taken[today] ?? {}).every(
      dose => dose.status === 'taken',
    );
    return { today, days: taken, horizon: LOW_STOCK_DAYS + Number(isDone) };
  };
  const isRenewed = ({ name, startDate }) =>
    runningNamed(medicines, name, today).some(one => one.startDate > startDate);
  return medicines
    .filter(
      medicine => isRunning(medicine, today) && isLongTerm(medicine, today),
    )
    .map(medicine => ({
      medicine,
      stock: remainingStock(medicine, takenTotals, today),
    }))
    .filter(
      ({ medicine, stock }) =>
        stock &&
        // A long course is usually renewed, so look past its last day.
        runOutDate({ ...medicine, endDate: null }, stock, outlook(medicine)) &&
        !isRenewed(medicine),
    );
};
