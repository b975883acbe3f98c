import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { medicinesIn } from '../../../../rules/reminderSlots';
import { isStandardSlot } from '../../../../rules/slots';
import { countOf } from '../../../../rules/wording';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/FieldFrame';
import { Toggle } from '../../../components/form/Toggle';
import { Card, Column, Row } from '../../../components/layout';
import { CustomTimeSheet } from '../../../components/modals/CustomTimeSheet';
import { SlotSheet } from '../../../components/modals/SlotSheet';
import { toast, toastError } from '../../../components/toast';
import { useTask } from '../../../hooks/useTask';
import { selectToday } from '../../../redux/slices/deviceSlice';
import {
  selectMedicines,
  selectSlots,
} from '../../../redux/slices/notebookSlice';
import {
  changeSlot,
  removeSlot,
  switchSlot,
} from '../../../redux/thunks/reminders';
import { besideText, palette } from '../../../styles/theme';

const SlotRow = ({ slot, onEdit }) => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const { length } = medicinesIn(slot, useSelector(selectMedicines), today);
  const count = length > 0 ? countOf(length, 'medicine') : 'No medicines';
  return (
    <Row wrap gap={12} style={styles.slot}>
      <Button
        kind="outline"
        icon="pencil-outline"
        title={slot.time}
        label={`Change ${slot.label}, ${slot.time}`}
        onPress={onEdit}
      />
      <Column grow style={styles.switch}>
        <Toggle
          label={slot.label}
          detail={slot.afterMidnight ? `${count}, for the day before` : count}
          value={slot.enabled}
          onChange={on => dispatch(switchSlot(slot, on)).catch(toastError)}
        />
      </Column>
    </Row>
  );
};

const EditSlotSheet = ({ slot, onClose }) => {
  const dispatch = useDispatch();
  const remove = useTask(() => dispatch(removeSlot(slot)).then(onClose), {
    inline: true,
  });
  return (
    <SlotSheet
      title={slot.label}
      slot={slot}
      saveTitle="Save"
      onSave={typed =>
        dispatch(changeSlot({ ...slot, ...typed })).then(onClose)
      }
      onClose={onClose}
    >
      {!isStandardSlot(slot.id) && (
        <Button
          kind="danger"
          title="Remove this time"
          busy={remove.busy}
          onPress={remove.run}
        />
      )}
      <FieldError>{remove.error}</FieldError>
    </SlotSheet>
  );
};

export const TimesCard = () => {
  const slots = useSelector(selectSlots).filter(slot => !slot.deleted);
  const [edited, setEdited] = useState(null);
  const [adding, setAdding] = useState(false);
  const onAdded = () => {
    setAdding(false);
    toast('Time added. Choose it when you add or edit a medicine.');
  };

  return (
    <Card title="Times">
      {slots.map(slot => (
        <SlotRow key={slot.id} slot={slot} onEdit={() => setEdited(slot)} />
      ))}
      <Button
        kind="plain"
        icon="plus"
        title="Add a custom time"
        onPress={() => setAdding(true)}
      />
      {edited && (
        <EditSlotSheet slot={edited} onClose={() => setEdited(null)} />
      )}
      {adding && (
        <CustomTimeSheet onAdded={onAdded} onClose={() => setAdding(false)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  slot: {
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  switch: { minWidth: besideText(124) },
});
