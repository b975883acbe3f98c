import { useDispatch } from 'react-redux';
import { addCustomSlot } from '../../redux/thunks/medicines';
import { SlotSheet } from './SlotSheet';

/** Adds a custom slot to the notebook, then calls `onAdded` with its id. */
export const CustomTimeSheet = ({ onAdded, onClose }) => {
  const dispatch = useDispatch();
  return (
    <SlotSheet
      title="Add a custom time"
      slot={{ time: '15:00', label: '' }}
      saveTitle="Add time"
      onSave={async slot => onAdded(await dispatch(addCustomSlot(slot)))}
      onClose={onClose}
    />
  );
};
