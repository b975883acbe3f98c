import { useSelector } from 'react-redux';
import { newTwinOf, takenTwinOf } from '../../rules/doubling';
import { describeCourse, describeDosage } from '../../rules/wording';
import { ask } from '../components/modals/ask';
import { selectToday } from '../redux/slices/deviceSlice';
import {
  selectDays,
  selectMedicines,
  selectSlots,
} from '../redux/slices/notebookSlice';

/**
 * Gives `isMeant(medicine, { before, yes })`, which asks if the medicine as it
 * would be saved puts a drug on Today twice. It resolves to whether to go ahead.
 */
export const useDoubleGuard = () => {
  const medicines = useSelector(selectMedicines);
  const slots = useSelector(selectSlots);
  const today = useSelector(selectToday);
  const days = useSelector(selectDays);

  const warningFor = (medicine, before) => {
    const view = { medicines, today, days };
    const twin = newTwinOf(medicine, before, view);
    if (twin) {
      return {
        title: `You already take ${twin.name}`,
        message: `It is in your record as ${describeDosage(twin, slots, today)}, ${describeCourse(twin, today)}. Today would show both, which could double your dose.`,
      };
    }
    const taken = !before && takenTwinOf(medicine, view);
    return (
      taken && {
        title: `You took ${taken.name} today`,
        message:
          'Today would show it again, which could double your dose. To avoid that, start it tomorrow.',
      }
    );
  };

  return async (medicine, { before, yes }) => {
    const warning = warningFor(medicine, before);
    return !warning || ask({ ...warning, yes, danger: true });
  };
};
