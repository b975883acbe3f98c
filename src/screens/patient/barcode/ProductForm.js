import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  checkIngredients,
  describeShared,
} from '../../../../rules/ingredients';
import {
  fillForm,
  isSameProduct,
  productFormValues,
  productFromEntry,
  withProduct,
} from '../../../../rules/products';
import { MedicineFields } from '../../../components/medicineForm/MedicineFields';
import { SaveBar } from '../../../components/medicineForm/SaveBar';
import { useMedicineForm } from '../../../components/medicineForm/useMedicineForm';
import { ask } from '../../../components/modals/ask';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useAddMedicine } from '../../../hooks/useAddMedicine';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTask } from '../../../hooks/useTask';
import { selectToday } from '../../../redux/slices/deviceSlice';
import {
  selectMedicines,
  selectSlots,
} from '../../../redux/slices/notebookSlice';
import { rememberProduct } from '../../../redux/thunks/products';
import { DraftNotice, useDraft } from '../medicines/draft';
import {
  IngredientsLeftOpen,
  SAME_INGREDIENT,
  SharedIngredients,
} from './IngredientNotices';
import { ProductCard } from './ProductCard';

/**
 * A medicine form that starts from a product. An answer that comes later fills
 * its blanks. If that differs from what was remembered, `takeNewer` starts over from it.
 */
const useProductForm = (product, today) => {
  const [basis, setBasis] = useState(product);
  const form = useMedicineForm(productFormValues(basis, today));
  const isNewer = !isSameProduct(basis, product);

  useEffect(() => {
    if (isNewer) {
      const values = fillForm(form.getValues(), product);
      // The defaults move too, so that only what was typed counts as unsaved.
      form.reset(fillForm(form.formState.defaultValues, product));
      form.reset(values, { keepDefaultValues: true });
    }
  }, [form, isNewer, product]);

  const takeNewer = () => {
    form.reset(withProduct(form.getValues(), product), {
      keepDefaultValues: true,
    });
    setBasis(product);
  };
  return { form, takeNewer: basis && isNewer ? takeNewer : null };
};

export const ProductForm = ({ title, lookup }) => {
  const { code, product, outcome, isAnswered } = lookup;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const slots = useSelector(selectSlots);
  const medicines = useSelector(selectMedicines);
  const add = useAddMedicine();
  const { form, takeNewer } = useProductForm(product, today);
  const draft = useDraft(form, 'barcode', code);
  const allowLeaving = useLeaveGuard(form.formState.isDirty, draft.forget);
  const ingredients = product?.ingredients;
  const check = useMemo(
    () => checkIngredients(ingredients, medicines, today),
    [ingredients, medicines, today],
  );

  const save = useTask(async entry => {
    const goAhead =
      check.shared.length === 0 ||
      (await ask({
        title: SAME_INGREDIENT,
        message: describeShared(check.shared),
        yes: 'Save anyway',
        danger: true,
      }));
    const origin = {
      source: 'barcode',
      productCode: code,
      ingredients: ingredients ?? null,
      lookupPending: !isAnswered,
    };
    if (goAhead && (await add(entry, origin))) {
      if (outcome !== 'found') {
        await dispatch(
          rememberProduct(code, { ...productFromEntry(entry), ingredients }),
        );
      }
      draft.forget();
      allowLeaving();
      navigation.popToTop();
    }
  });

  return (
    <Screen
      title={title}
      footer={<SaveBar form={form} slots={slots} task={save} />}
    >
      <SharedIngredients shared={check.shared} />
      {takeNewer && (
        <Notice
          icon="update"
          title="The pharmacy's list has other details"
          actions={[{ title: 'Use its details', onPress: takeNewer }]}
        >
          The form below still has those from last time.
        </Notice>
      )}
      <DraftNotice draft={draft} />
      <ProductCard lookup={lookup} />
      <IngredientsLeftOpen check={check} />
      <MedicineFields key={draft.restored} form={form} slots={slots} />
    </Screen>
  );
};
