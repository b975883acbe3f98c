import { useDispatch, useSelector } from 'react-redux';
import { NEWS, sinceLastDose } from '../../../../rules/reminderWording';
import { Notice } from '../../../components/Notice';
import { useTask } from '../../../hooks/useTask';
import { selectNow } from '../../../redux/slices/deviceSlice';
import { selectDays } from '../../../redux/slices/notebookSlice';
import { dismissTravelNotice } from '../../../redux/thunks/reminders';

export const TravelNotice = () => {
  const dispatch = useDispatch();
  const since = sinceLastDose(useSelector(selectDays), useSelector(selectNow));
  const dismiss = useTask(() => dispatch(dismissTravelNotice()));
  return (
    <Notice
      icon="earth"
      title={NEWS.moved.title}
      actions={[{ title: 'Got it', onPress: dismiss.run }]}
    >
      {[
        'Reminders now follow local time.',
        since,
        'Ask a pharmacist if doses come closer together than usual.',
      ]
        .filter(Boolean)
        .join(' ')}
    </Notice>
  );
};
