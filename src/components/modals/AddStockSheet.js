import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { parseAmount } from '../../../rules/amounts';
import { doseUnit } from '../../../rules/stock';
import { formatAmount } from '../../../rules/units';
import { useTask } from '../../hooks/useTask';
import { selectToday } from '../../redux/slices/deviceSlice';
import { addStock } from '../../redux/thunks/medicines';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { MedicineName } from '../MedicineName';
import { toast } from '../toast';
import { Sheet } from './Sheet';

/** Adds a pack to a medicine's stock. `suggested` prefills the quantity. */
export const AddStockSheet = ({
  medicine,
  suggested = '',
  onAdded,
  onClose,
}) => {
  const dispatch = useDispatch();
  const unit = doseUnit(medicine, useSelector(selectToday));
  const [typed, setTyped] = useState(String(suggested));
  const add = useTask(
    async () => {
      const quantity = parseAmount(typed);
      const undo = await dispatch(addStock(medicine.id, { quantity, unit }));
      toast(`${formatAmount(quantity, unit)} added to stock`, () =>
        dispatch(undo),
      );
      onClose();
      onAdded?.();
    },
    { inline: true },
  );

  return (
    <Sheet title="Add stock" onClose={onClose}>
      <MedicineName medicine={medicine} />
      <TextField
        label="Quantity to add"
        hint={`Counted like the dose: ${unit}.`}
        inputMode="decimal"
        value={typed}
        error={add.error}
        onChange={setTyped}
        onSubmitEditing={add.run}
      />
      <Button title="Add to stock" busy={add.busy} onPress={add.run} />
    </Sheet>
  );
};
