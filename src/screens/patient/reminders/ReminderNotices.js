import { useSelector } from 'react-redux';
import { selectReminders } from '../../../redux/slices/remindersSlice';
import { Obstacles, ReminderFailure } from './Obstacles';
import { TravelNotice } from './TravelNotice';

/** Today's banners. Someone with nothing to be reminded of is not troubled about settings. */
export const ReminderNotices = () => {
  const { cover, movedAt } = useSelector(selectReminders);
  return (
    <>
      <ReminderFailure />
      {cover && <Obstacles />}
      {movedAt && <TravelNotice />}
    </>
  );
};
