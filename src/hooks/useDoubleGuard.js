import { useSelector } from 'react-redux';
import { newTwinOf } from '../../rules/doubling';
import { describeCourse, describeDosage } from '../../rules/wording';
import { ask } from '../components/modals/ask';
import { selectToday } from '../redux/slices/deviceSlice';
import { selectMedicines, selectSlots } from '../redux/slices/notebookSlice';

/**
 * Gives `isMeant(medicine, { before, yes })`, which asks if the medicine as it
 * would be saved puts a drug on Today twice. It resolves to whether to go ahead.
 */
export const useDoubleGuard = () => {
  const medicines = useSelector(selectMedicines);
  const slots = useSelector(selectSlots);
  const today = useSelector(selectToday);

  return async (medicine, { before, yes }) => {
    const twin = newTwinOf(medicine, before, { medicines, today });
    return (
      !twin ||
      ask({
        title: `You already take ${twin.name}`,
        message: `It is in your record as ${describeDosage(twin, slots, today)}, ${describeCourse(twin, today)}. Today would show both, which could double your dose.`,
        yes,
        danger: true,
      })
    );
  };
};
