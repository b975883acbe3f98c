// Each change that a simulated patient makes in the app, made twice: through
// the app's own thunks, and in the reference.
import {
  changePlan,
  deleteMedicine,
  stopMedicine,
} from '../../../../rules/medicineChanges';
import { reminderRecord, slotRecord } from '../../../../rules/records';
import { selectMedicine } from '../../../redux/slices/notebookSlice';
import { cycleDose } from '../../../redux/thunks/doses';
import { addMedicine } from '../../../redux/thunks/medicines';
import { saveRecords } from '../../../redux/thunks/notebook';
import { dateOf, timeOf } from './reference';

export const pick = (list, which) => list[which % list.length];

const DOSE = { amount: 1, unit: 'tablet' };

export const editsOn = (today, { dispatch, getState }, reference) => {
  const { slots, medicines, marks } = reference;
  const slotAt = which => pick(Object.keys(slots), which);
  const save = (...records) => dispatch(saveRecords(records));

  const plansFrom = ({ slots: picks, repeat }, from) => {
    const ids = [...new Set(picks.map(slotAt))];
    const kind =
      (repeat.on && 'cycle') || (repeat.weekdays && 'weekdays') || 'daily';
    const inApp = {
      slots: ids,
      dose: DOSE.amount,
      unit: DOSE.unit,
      slotDoses: {},
      repeat: { kind, anchor: dateOf(from), ...repeat },
    };
    return [inApp, { from, slots: ids, ...repeat }];
  };

  const toMedicine = change => async act => {
    const running = medicines.filter(
      ({ end, ended }) => end >= today && !ended,
    );
    const model = pick(running, act.which);
    return model && change(model, selectMedicine(getState(), model.id), act);
  };

  const setSlot = (id, changes) => {
    const { minutes, on } = (slots[id] = {
      on: true,
      ...slots[id],
      ...changes,
    });
    return save(
      slotRecord({ id, label: id, time: timeOf(minutes), enabled: on }),
    );
  };

  return {
    setSlot,
    moveSlot: ({ which, minutes }) => setSlot(slotAt(which), { minutes }),
    switchSlot: ({ which }) =>
      setSlot(slotAt(which), { on: !slots[slotAt(which)].on }),

    add: async ({ course: { days, ...course } }) => {
      const start = today + course.plan.inDays;
      const [plan, modelled] = plansFrom(course.plan, start);
      const id = await dispatch(
        addMedicine({ name: 'Sample', startDate: dateOf(start), days, plan }),
      );
      const end = start + (days ?? Infinity) - 1;
      medicines.push({ id, end, remind: true, plans: [modelled] });
    },

    replan: toMedicine((model, medicine, act) => {
      const day = Math.max(today + act.plan.inDays, model.plans[0].from);
      const [plan, modelled] = plansFrom(act.plan, day);
      model.plans = [...model.plans.filter(({ from }) => from < day), modelled];
      const when = { from: dateOf(day), keepLater: false, now: Date.now() };
      return save(...changePlan(medicine, plan, when));
    }),

    end: toMedicine((model, medicine, { deletes }) => {
      model.end = today - 1;
      model.remind &&= !deletes;
      model.ended = true;
      return save(
        (deletes ? deleteMedicine : stopMedicine)(medicine, dateOf(today)),
      );
    }),

    switchMedicine: toMedicine(model =>
      save(reminderRecord(model.id, (model.remind = !model.remind))),
    ),

    mark: async act => {
      const day = today + act.inDays;
      const slot = slotAt(act.slot);
      const due = reference.dueOn(day, slot);
      for (const { id } of act.all ? due : due.slice(0, 1)) {
        const key = reference.markKey(id, day, slot);
        if (marks.get(key) === 'skipped') {
          marks.delete(key);
        } else {
          marks.set(key, marks.has(key) ? 'skipped' : 'taken');
        }
        await dispatch(
          cycleDose({ ...DOSE, medicineId: id, date: dateOf(day), slot }),
        );
      }
    },
  };
};
