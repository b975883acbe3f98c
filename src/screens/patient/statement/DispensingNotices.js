import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { formatDate } from '../../../../rules/dates';
import { runningNamed } from '../../../../rules/medicines';
import { countOf, listOf } from '../../../../rules/wording';
import { Notice } from '../../../components/Notice';
import { toastError } from '../../../components/toast';
import { selectToday } from '../../../redux/slices/deviceSlice';
import {
  selectWaiting,
  selectWithdrawals,
} from '../../../redux/slices/dispensingsSlice';
import { selectMedicines } from '../../../redux/slices/notebookSlice';
import { dismissWithdrawal } from '../../../redux/thunks/dispensings';

const WaitingNotice = ({ dispensing }) => {
  const navigation = useNavigation();
  const { id, pharmacyName, dispensedOn, lines } = dispensing;
  return (
    <Notice
      icon="store-plus-outline"
      title={`${countOf(lines.length, 'medicine')} from ${pharmacyName}`}
      actions={[
        {
          title: 'Review',
          onPress: () => navigation.navigate('ReviewDispensing', { id }),
        },
      ]}
    >
      {`Dispensed on ${formatDate(dispensedOn)}. Your schedule does not change until you review this.`}
    </Notice>
  );
};

const WithdrawalNotice = ({ notice }) => {
  const dispatch = useDispatch();
  const medicines = useSelector(selectMedicines);
  const today = useSelector(selectToday);
  const isTaken = name => runningNamed(medicines, name, today).length > 0;
  const stillTaken = notice.names.filter(isTaken);
  const stillStopped = notice.displaced.filter(name => !isTaken(name));

  return (
    <Notice
      tone="bad"
      title={`${notice.pharmacyName} withdrew a dispensing`}
      actions={[
        {
          title: 'Got it',
          onPress: () => dispatch(dismissWithdrawal(notice)).catch(toastError),
        },
      ]}
    >
      {[
        `${listOf(notice.names)}, ${formatDate(notice.dispensedOn)}. Its remaining doses and reminders are gone. What you marked stays.`,
        stillTaken.length > 0 &&
          `Still on your schedule from another entry: ${listOf(stillTaken)}.`,
        stillStopped.length > 0 &&
          `Your earlier ${listOf(stillStopped)} was stopped for it and has not restarted. Ask your pharmacist what to take.`,
      ]
        .filter(Boolean)
        .join('\n')}
    </Notice>
  );
};

export const DispensingNotices = () => {
  const withdrawals = useSelector(selectWithdrawals);
  const waiting = useSelector(selectWaiting);
  return (
    <>
      {withdrawals.map(notice => (
        <WithdrawalNotice key={notice.id} notice={notice} />
      ))}
      {waiting.map(dispensing => (
        <WaitingNotice key={dispensing.id} dispensing={dispensing} />
      ))}
    </>
  );
};
