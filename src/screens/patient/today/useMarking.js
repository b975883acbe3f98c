import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { formatDate, localDate } from '../../../../rules/dates';
import { isTooEarly } from '../../../../rules/dayPlan';
import { capitalised, countOf } from '../../../../rules/wording';
import { ask } from '../../../components/modals/ask';
import { toast, toastError } from '../../../components/toast';
import {
  cycleDose,
  logIntake,
  takeDoses,
  undoMarks,
  unmarkDose,
} from '../../../redux/thunks/doses';

const waysToMark = (dispatch, view) => {
  const mark = (action, describe) =>
    dispatch(action).then(
      changes => toast(describe(changes), () => dispatch(undoMarks(changes))),
      toastError,
    );

  const isMeant = (date, slot) => {
    const isToday = date === localDate(view.now, view.zone);
    return (
      !isTooEarly(date, slot, view) ||
      ask({
        icon: 'clock-alert-outline',
        title: 'This dose is not due yet',
        message: isToday
          ? `This is the coming ${slot.label.toLowerCase()} dose, at ${slot.time}. It is not last night's.`
          : `It is for ${formatDate(date, 'dddd D MMMM')}, not for today.`,
        yes: 'Mark taken',
      })
    );
  };

  return {
    cycle: async (dose, slot) => {
      if (dose.status !== 'unmarked' || (await isMeant(dose.date, slot))) {
        await mark(
          cycleDose(dose),
          ([{ after }]) =>
            `${capitalised(after.status)}: ${dose.medicine.name}`,
        );
      }
    },
    takeAll: async ({ date, slot, doses }) => {
      if (await isMeant(date, slot)) {
        await mark(
          takeDoses(doses),
          changes => `${slot.label}: ${countOf(changes.length, 'dose')} taken`,
        );
      }
    },
    log: (offer, medicine) =>
      mark(logIntake(offer), () => `Taken: ${medicine.name}`),
    remove: (intake, medicine) =>
      mark(unmarkDose(intake), () => `Intake removed: ${medicine.name}`),
  };
};

/** Today's ways to mark. Each says what it did and offers Undo. */
export const useMarking = ({ slots, now, zone }) => {
  const dispatch = useDispatch();
  return useMemo(
    () => waysToMark(dispatch, { slots, now, zone }),
    [dispatch, slots, now, zone],
  );
};
