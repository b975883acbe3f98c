import { useSelector } from 'react-redux';
import { describeMoment, WHEN_READY } from '../../../rules/prescription';
import { selectToday, selectZone } from '../../redux/slices/deviceSlice';

/** When a request was made and is to be picked up, in words and in this device's zone. */
export const useRequestTimes = ({ createdAt, pickupAt }) => {
  const zone = useSelector(selectZone);
  const today = useSelector(selectToday);
  return {
    made: describeMoment(createdAt, zone, today),
    pickup:
      pickupAt === null ? WHEN_READY : describeMoment(pickupAt, zone, today),
  };
};
