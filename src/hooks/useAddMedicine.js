import { useDispatch, useSelector } from 'react-redux';
import { laterOf } from '../../rules/dates';
import {
  checkIngredients,
  describeShared,
  SAME_INGREDIENT,
} from '../../rules/ingredients';
import { endDateOf } from '../../rules/medicineChanges';
import { ask } from '../components/modals/ask';
import { toast } from '../components/toast';
import { selectToday } from '../redux/slices/deviceSlice';
import { selectMedicines } from '../redux/slices/notebookSlice';
import { addMedicine } from '../redux/thunks/medicines';
import { useDoubleGuard } from './useDoubleGuard';

/** Gives `add(entry, origin)`, which asks before doubling a medicine or an ingredient and resolves to whether it saved. */
export const useAddMedicine = () => {
  const dispatch = useDispatch();
  const medicines = useSelector(selectMedicines);
  const today = useSelector(selectToday);
  const isMeant = useDoubleGuard();

  const acceptsIngredients = (ingredients, startDate) => {
    const from = laterOf(today, startDate);
    const { shared } = checkIngredients(ingredients, medicines, from);
    return (
      shared.length === 0 ||
      ask({
        title: SAME_INGREDIENT,
        message: describeShared(shared),
        yes: 'Save anyway',
        danger: true,
      })
    );
  };

  return async (entry, origin) => {
    const medicine = { ...entry, endDate: endDateOf(entry) };
    const goAhead =
      (await acceptsIngredients(origin?.ingredients, entry.startDate)) &&
      (await isMeant(medicine, { yes: 'Add anyway' }));
    if (goAhead) {
      await dispatch(addMedicine(entry, origin));
      toast(`Added ${entry.name}`);
    }
    return Boolean(goAhead);
  };
};
