import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { useTask } from '../../../hooks/useTask';
import { selectOnline } from '../../../redux/slices/deviceSlice';
import {
  selectHasQueued,
  selectPrescriptions,
} from '../../../redux/slices/prescriptionsSlice';
import { bringInStep } from '../../../redux/thunks/sending';

/** Says why nothing is being sent or refreshed, while that is so. */
export const SendingProblem = () => {
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const { problem } = useSelector(selectPrescriptions);
  const hasQueued = useSelector(selectHasQueued);
  const retry = useTask(() => dispatch(bringInStep()));
  if (!problem) {
    return null;
  }
  return (
    <Notice
      icon="cloud-off-outline"
      title={problem}
      actions={
        online
          ? [{ title: 'Try again', busy: retry.busy, onPress: retry.run }]
          : []
      }
    >
      {hasQueued
        ? 'What is queued is saved on this device, and the app keeps trying.'
        : 'What is shown here may be out of date.'}
    </Notice>
  );
};
