// A day as Today shows it. `view` is { medicines, slots, days, now, zone }.
import { addDays, DAY, localDate, localTime } from './dates.js';
import {
  amountIn,
  dosesOn,
  dueVersion,
  intakesOn,
  isOverdue,
} from './schedule.js';
import { AS_NEEDED, slotInstant } from './slots.js';
import { bySlotOrder, slotLabel } from './wording.js';

const byName = (a, b) =>
  a.medicine.name.toLowerCase() < b.medicine.name.toLowerCase() ? -1 : 1;

/** A date's doses by slot, as { date, slot, doses }. Each dose has its `medicine` and `overdue`. */
export const slotsOn = (date, { medicines, slots, days, now, zone }) => {
  const doses = dosesOn(date, medicines, days[date]);
  const medicineById = new Map(medicines.map(one => [one.id, one]));
  const slotIds = [...new Set(doses.map(dose => dose.slot))];
  return slotIds.sort(bySlotOrder(slots)).map(id => {
    // A custom slot can sync after its medicine. The dose shows meanwhile, untimed.
    const slot = slots.find(one => one.id === id) ?? {
      id,
      label: slotLabel(id, slots),
    };
    const dueAt = slot.time ? slotInstant(date, slot, zone) : Infinity;
    const inSlot = doses
      .filter(dose => dose.slot === id)
      .map(dose => ({
        medicine: medicineById.get(dose.medicineId),
        overdue: isOverdue(dose, dueAt, now),
        ...dose,
      }));
    return { date, slot, doses: inSlot.sort(byName) };
  });
};

const timeOf = (id, slots) => slots.find(slot => slot.id === id).time;

const isNight = ({ slots, now, zone }) =>
  localTime(now, zone) < timeOf('morning', slots);

/** Before the morning slot: last night's bedtime, if any of it was still unmarked at midnight. */
export const lastNight = view => {
  const today = localDate(view.now, view.zone);
  const wasOpen = ({ markedAt }) =>
    markedAt === null || localDate(markedAt, view.zone) === today;
  return isNight(view)
    ? slotsOn(addDays(today, -1), view).find(
        ({ slot, doses }) => slot.id === 'bedtime' && doses.some(wasOpen),
      )
    : undefined;
};

/** Whether marking this slot now is more likely a slip than meant. */
export const isTooEarly = (date, slot, view) => {
  const today = localDate(view.now, view.zone);
  const isLate =
    slot.id === 'bedtime' || slot.time >= timeOf('evening', view.slots);
  return date > today || (date === today && isLate && isNight(view));
};

/**
 * A date's as-needed medicines, as { medicine, offer, intakes, last, in24Hours }.
 * `offer` is what one tap would log; it is missing once the medicine has stopped.
 * `last` is looked for in `lookBack` earlier days, which must be loaded.
 */
export const asNeededOn = (date, { medicines, days, now }, lookBack) => {
  const recent = Array.from({ length: lookBack + 1 }, (_, n) =>
    intakesOn(days[addDays(date, n - lookBack)]),
  ).flat();
  return medicines
    .flatMap(medicine => {
      const plan = dueVersion(medicine, date)?.plan;
      const own = recent.filter(intake => intake.medicineId === medicine.id);
      const intakes = own.filter(intake => intake.date === date);
      const offer = plan?.slots.includes(AS_NEEDED) && {
        medicineId: medicine.id,
        amount: amountIn(plan, AS_NEEDED),
        unit: plan.unit,
      };
      const in24Hours = own.filter(
        ({ markedAt }) => now - markedAt < DAY,
      ).length;
      return offer || intakes.length > 0
        ? [{ medicine, offer, intakes, last: own.at(-1), in24Hours }]
        : [];
    })
    .sort(byName);
};
