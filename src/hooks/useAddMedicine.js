import { useDispatch, useSelector } from 'react-redux';
import { laterOf } from '../../rules/dates';
import { runningNamed } from '../../rules/medicines';
import { describeCourse, describeDosage } from '../../rules/wording';
import { ask } from '../components/modals/ask';
import { toast } from '../components/toast';
import { selectToday } from '../redux/slices/deviceSlice';
import { selectMedicines, selectSlots } from '../redux/slices/notebookSlice';
import { addMedicine } from '../redux/thunks/medicines';

/** Gives `add(entry, origin)`, which asks before doubling a running medicine and resolves to whether it saved. */
export const useAddMedicine = () => {
  const dispatch = useDispatch();
  const medicines = useSelector(selectMedicines);
  const slots = useSelector(selectSlots);
  const today = useSelector(selectToday);

  return async (entry, origin) => {
    const [twin] = runningNamed(
      medicines,
      entry.name,
      laterOf(today, entry.startDate),
    );
    const goAhead =
      !twin ||
      (await ask({
        title: `You already take ${twin.name}`,
        message: `It is in your record as ${describeDosage(twin, slots, today)}, ${describeCourse(twin, today)}. Adding it again shows both on Today, which could double your dose.`,
        yes: 'Add anyway',
        danger: true,
      }));
    if (goAhead) {
      await dispatch(addMedicine(entry, origin));
      toast(`${entry.name} added`);
    }
    return Boolean(goAhead);
  };
};
