import { useState } from 'react';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AS_NEEDED } from '../../../rules/slots';
import { COMMON_UNITS } from '../../../rules/units';
import { besideText } from '../../styles/theme';
import { Button } from '../Button';
import { Choices } from '../form/Choices';
import { DateField } from '../form/DateTimeField';
import { Fold } from '../form/Fold';
import { FormField } from '../form/FormField';
import { Card, Row } from '../layout';
import { CustomTimeSheet } from '../modals/CustomTimeSheet';
import { Sheet } from '../modals/Sheet';
import { ScheduleOptions } from './ScheduleOptions';

const DETAILS = {
  usageText: 'Usage',
  effects: 'Effects',
  precautions: 'Precautions',
  notes: 'Notes',
};

const UNIT_OPTIONS = COMMON_UNITS.map(unit => ({ value: unit, label: unit }));

/**
 * The fields of a `useMedicineForm` form. `slots` are the notebook's. A
 * pharmacist has no notebook to add a time to, so passes `customTimes={false}`.
 */
export const MedicineFields = ({
  form,
  slots,
  lockName = false,
  customTimes = true,
}) => {
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const [chosen, unit] = useWatch({ control, name: ['slots', 'unit'] });
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const choose = (name, value) => {
    form.setValue(name, value, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
    closeSheet();
  };
  // An error is hard to read in half a row.
  const widthOf = name => (errors[name] ? styles.whole : styles.half);
  const slotOptions = slots
    .filter(slot => !slot.deleted || chosen.includes(slot.id))
    .map(slot => ({ value: slot.id, label: slot.label, detail: slot.time }))
    .concat({ value: AS_NEEDED, label: 'As needed' });

  return (
    <FormProvider {...form}>
      <Card>
        <FormField
          name="name"
          label="Name"
          required
          autoCorrect={false}
          readOnly={lockName}
          hint={
            lockName && 'The pharmacy gave this name, so it cannot be changed.'
          }
        />
        <FormField
          name="strength"
          label="Strength"
          placeholder="Such as 100 mg"
          autoCapitalize="none"
        />
        <Row wrap gap={12} style={styles.pair}>
          <FormField
            name="dose"
            label="Dose per intake"
            required
            inputMode="decimal"
            selectTextOnFocus
            style={widthOf('dose')}
          />
          <FormField
            name="unit"
            label="Unit"
            required
            autoCapitalize="none"
            selectTextOnFocus
            style={widthOf('unit')}
          />
        </Row>
        <Button
          kind="plain"
          title="Pick from common units"
          onPress={() => setSheet('units')}
          style={styles.link}
        />
      </Card>

      <Card>
        <FormField
          as={Choices}
          name="slots"
          label="When to take it"
          required
          options={slotOptions}
        />
        {customTimes && (
          <Button
            kind="plain"
            icon="plus"
            title="Add a custom time"
            onPress={() => setSheet('time')}
            style={styles.link}
          />
        )}
      </Card>

      <Card>
        <FormField as={DateField} name="startDate" label="Start date" />
        <FormField
          name="days"
          label="Days"
          inputMode="numeric"
          placeholder="Ongoing"
          hint="Leave it empty if there is no end date."
        />
        <Row wrap gap={12} style={styles.pair}>
          <FormField
            name="quantity"
            label="Dispensed quantity"
            inputMode="decimal"
            style={widthOf('quantity')}
          />
          <FormField
            name="quantityUnit"
            label="Counted in"
            autoCapitalize="none"
            placeholder={unit}
            style={widthOf('quantityUnit')}
          />
        </Row>
      </Card>

      <ScheduleOptions slots={slots} />

      <Fold
        title="More details"
        detail="Usage, effects, precautions, notes"
        startsOpen={form.getValues(Object.keys(DETAILS)).some(Boolean)}
        hasError={Object.keys(DETAILS).some(name => errors[name])}
      >
        {Object.entries(DETAILS).map(([name, label]) => (
          <FormField key={name} name={name} label={label} multiline />
        ))}
      </Fold>

      {sheet === 'units' && (
        <Sheet title="Unit" onClose={closeSheet}>
          <Choices
            label="Common units"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={picked => choose('unit', picked)}
          />
        </Sheet>
      )}
      {sheet === 'time' && (
        <CustomTimeSheet
          onClose={closeSheet}
          onAdded={id => choose('slots', [...chosen, id])}
        />
      )}
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: besideText(138) },
  whole: { width: '100%' },
  link: { alignSelf: 'flex-end', marginVertical: -10 },
});
