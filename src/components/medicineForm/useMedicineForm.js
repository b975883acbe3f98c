import { set, useForm } from 'react-hook-form';
import { readMedicineForm } from '../../../rules/medicineForm';

/** A react-hook-form whose `handleSubmit` is given the entry. Start it from `formValues(entry)`. */
export const useMedicineForm = (defaultValues, keptDays) =>
  useForm({
    defaultValues,
    resolver: values => {
      const read = readMedicineForm(values, keptDays);
      const errors = {};
      for (const [name, message] of Object.entries(read.errors)) {
        set(errors, name, { type: 'rule', message });
      }
      return { values: read.entry, errors };
    },
  });
