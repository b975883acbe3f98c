import { useEffect, useState } from 'react';
import {
  fillForm,
  isSameProduct,
  productFormValues,
  withProduct,
} from '../../../../rules/products';
import { useMedicineForm } from '../../../components/medicineForm/useMedicineForm';
import { useDraft } from '../medicines/draft';

/**
 * A medicine form that starts from a product. An answer that comes later fills
 * its blanks. If that differs from what was remembered, `takeNewer` starts over from it.
 */
export const useProductForm = ({ code, product }, today) => {
  const [basis, setBasis] = useState(product);
  const form = useMedicineForm(productFormValues(basis, today));
  const draft = useDraft(form, 'barcode', code);
  const isNewer = !isSameProduct(basis, product);

  // A draft too may have been typed before the product was known.
  useEffect(() => {
    if (isNewer || draft.restored) {
      const values = fillForm(form.getValues(), product);
      // The defaults move too, so that only what was typed counts as unsaved.
      form.reset(fillForm(form.formState.defaultValues, product));
      form.reset(values, { keepDefaultValues: true });
    }
  }, [form, isNewer, draft.restored, product]);

  const takeNewer = () => {
    form.reset(withProduct(form.getValues(), product), {
      keepDefaultValues: true,
    });
    setBasis(product);
  };
  return { form, draft, takeNewer: basis && isNewer ? takeNewer : null };
};
