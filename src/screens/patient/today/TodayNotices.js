import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { isRunning, needsSchedule } from '../../../../rules/medicines';
import { runningLow } from '../../../../rules/stock';
import { formatAmount } from '../../../../rules/units';
import { NEEDS_CONFIRMING } from '../../../../rules/wording';
import { Loading } from '../../../components/Loading';
import { Notice } from '../../../components/Notice';
import { selectToday } from '../../../redux/slices/deviceSlice';
import {
  selectDays,
  selectMedicines,
  selectNotebookError,
  selectTaken,
} from '../../../redux/slices/notebookSlice';
import { loadNotebook } from '../../../redux/thunks/notebook';
import { AccountNotices } from '../account/AccountNotices';
import { LateIngredientNotices } from '../barcode/IngredientNotices';
import { ReminderNotices } from '../reminders/ReminderNotices';
import { DispensingNotices } from '../statement/DispensingNotices';

export const TodayNotices = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const medicines = useSelector(selectMedicines);
  const days = useSelector(selectDays);
  const error = useSelector(selectNotebookError);
  const low = runningLow(medicines, useSelector(selectTaken), { today, days });
  const unconfirmed = medicines.filter(
    one => isRunning(one, today) && needsSchedule(one),
  );

  return (
    <>
      {error && (
        <Loading error={error} retry={() => dispatch(loadNotebook())} />
      )}
      <ReminderNotices />
      <AccountNotices />
      <DispensingNotices />
      <LateIngredientNotices />
      {unconfirmed.map(({ id, name, usageText }) => (
        <Notice
          key={id}
          icon="calendar-question"
          title={NEEDS_CONFIRMING}
          actions={[
            {
              title: 'Set schedule',
              label: `Set schedule, ${name}`,
              onPress: () => navigation.navigate('EditMedicine', { id }),
            },
          ]}
        >
          {[name, usageText, 'It has no reminders until you set it.']
            .filter(Boolean)
            .join('\n')}
        </Notice>
      ))}
      {low.length > 0 && (
        <Notice icon="package-variant" title="Running low: ask for a refill">
          {low
            .map(
              ({ medicine, stock }) =>
                `${medicine.name}: ${formatAmount(stock.amount, stock.unit)} left`,
            )
            .join('\n')}
        </Notice>
      )}
    </>
  );
};
