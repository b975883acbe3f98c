import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  checkIngredients,
  describeShared,
  SAME_INGREDIENT,
} from '../../../../rules/ingredients';
import { isRunning } from '../../../../rules/medicines';
import { countOf, listOf } from '../../../../rules/wording';
import { Notice } from '../../../components/Notice';
import { toastError } from '../../../components/toast';
import { selectToday } from '../../../redux/slices/deviceSlice';
import { selectMedicines } from '../../../redux/slices/notebookSlice';
import {
  dismissLateWarning,
  readLateWarnings,
} from '../../../redux/thunks/products';

const NAMES_SHOWN = 3;

const fewOf = allNames => {
  const names = [...new Set(allNames)];
  const rest = names.splice(NAMES_SHOWN);
  return listOf(
    rest.length ? [...names, countOf(rest.length, 'other')] : names,
  );
};

export const SharedIngredients = ({
  shared,
  title = SAME_INGREDIENT,
  actions,
}) =>
  shared.length > 0 && (
    <Notice tone="bad" icon="alert-outline" title={title} actions={actions}>
      {describeShared(shared)}
    </Notice>
  );

/** What the comparison left open. It never says that anything is safe. */
export const IngredientsLeftOpen = ({
  check: { shared, compared, unchecked },
}) => {
  if (unchecked.length > 0) {
    return (
      <Notice title="Ingredients not checked">
        {`They could not be compared with ${fewOf(unchecked)}. Ask your pharmacist before taking these together.`}
      </Notice>
    );
  }
  return (
    compared.length > 0 &&
    shared.length === 0 && (
      <Notice tone="muted">
        {`No ingredient here has the same name as one in ${fewOf(compared)}. Medicines can still affect each other, so ask your pharmacist.`}
      </Notice>
    )
  );
};

/** For Today: shared ingredients that came to light only after saving, until each is read. */
export const LateIngredientNotices = () => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const medicines = useSelector(selectMedicines);
  const [ids, setIds] = useState([]);

  useEffect(() => {
    if (medicines.some(medicine => medicine.ingredients)) {
      dispatch(readLateWarnings()).then(setIds, toastError);
    }
  }, [dispatch, medicines]);

  return medicines
    .filter(medicine => ids.includes(medicine.id) && isRunning(medicine, today))
    .map(({ id, name, ingredients }) => {
      const others = medicines.filter(other => other.id !== id);
      const onPress = () =>
        dispatch(dismissLateWarning(id)).then(setIds, toastError);
      return (
        <SharedIngredients
          key={id}
          title={`${SAME_INGREDIENT}: ${name}`}
          shared={checkIngredients(ingredients, others, today).shared}
          actions={[{ title: 'I have read this', onPress }]}
        />
      );
    });
};
