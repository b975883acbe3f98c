import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { checkIngredients } from '../../../../rules/ingredients';
import { productFromEntry } from '../../../../rules/products';
import { MedicineFields } from '../../../components/medicineForm/MedicineFields';
import { SaveBar } from '../../../components/medicineForm/SaveBar';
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
import { DraftNotice } from '../medicines/draft';
import { IngredientsLeftOpen, SharedIngredients } from './IngredientNotices';
import { LookupCard } from './LookupCard';
import { useProductForm } from './useProductForm';

export const ProductForm = ({ title, lookup }) => {
  const { code, product, outcome, isAnswered } = lookup;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const slots = useSelector(selectSlots);
  const medicines = useSelector(selectMedicines);
  const add = useAddMedicine();
  const { form, draft, takeNewer } = useProductForm(lookup, today);
  const allowLeaving = useLeaveGuard(form.formState.isDirty, draft.forget);
  const ingredients = product?.ingredients;
  const check = useMemo(
    () => checkIngredients(ingredients, medicines, today),
    [ingredients, medicines, today],
  );

  const save = useTask(async entry => {
    const origin = {
      source: 'barcode',
      productCode: code,
      ingredients: ingredients ?? null,
      lookupPending: !isAnswered,
    };
    if (await add(entry, origin)) {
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
      <LookupCard lookup={lookup} />
      <IngredientsLeftOpen check={check} />
      <MedicineFields key={draft.restored} form={form} slots={slots} />
    </Screen>
  );
};
