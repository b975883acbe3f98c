import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { formatDate } from '../../../../rules/dates';
import { versionOf } from '../../../../rules/sync';
import { listOf } from '../../../../rules/wording';
import { Card } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useTask } from '../../../hooks/useTask';
import { selectLapsed } from '../../../redux/slices/sessionSlice';
import {
  selectDoubledNames,
  selectSync,
} from '../../../redux/slices/syncSlice';
import {
  addDisplacedText,
  discardDisplacedText,
  endDoubleCheck,
} from '../../../redux/thunks/afterMerging';
import { syncNow } from '../../../redux/thunks/sync';

const INCOMPLETE = 'Some medicines and doses may be missing or out of date.';

/** Button props that dispatch `thunk()`. */
const useAction = (title, thunk) => {
  const dispatch = useDispatch();
  const { busy, run } = useTask(() => dispatch(thunk()));
  return { title, busy, onPress: run };
};

const Lapsed = () => {
  const navigation = useNavigation();
  return (
    <Notice
      icon="cloud-off-outline"
      title="Sign in again to sync"
      actions={[
        { title: 'Sign in', onPress: () => navigation.navigate('SignIn') },
      ]}
    >
      Your record and reminders still work on this device.
    </Notice>
  );
};

const LongSync = () => {
  const { busy, share, partial, error } = useSelector(selectSync);
  const retry = useAction('Retry', syncNow);
  if (share !== null || (partial && busy && !error)) {
    return (
      <Card>
        <ProgressBar label="Syncing your record" share={share ?? 0} />
        {partial && <Text tone="muted">{INCOMPLETE}</Text>}
      </Card>
    );
  }
  return partial && error ? (
    <Notice
      tone="bad"
      title="Your record is not all here yet"
      actions={[retry]}
    >
      {`${INCOMPLETE}\n${error}`}
    </Notice>
  ) : null;
};

const DisplacedText = ({ record }) => (
  <Notice
    icon="note-alert-outline"
    title={
      record.kind === 'note'
        ? `Your note for ${formatDate(record.date)} was changed on two devices`
        : 'Your allergies were changed on two devices'
    }
    actions={[
      useAction('Add it back', () => addDisplacedText(record)),
      useAction('Discard', () => discardDisplacedText(record)),
    ]}
  >
    {`This text was replaced:\n“${record.text}”`}
  </Notice>
);

const DoubledMedicines = () => {
  const navigation = useNavigation();
  const names = useSelector(selectDoubledNames);
  const keep = useAction('Keep both', endDoubleCheck);
  const check = {
    title: 'See medicines',
    onPress: () => navigation.navigate('Medicines'),
  };
  return (
    names.length > 0 && (
      <Notice
        tone="bad"
        title={`Listed twice: ${listOf(names)}`}
        actions={[check, keep]}
      >
        This device and your account each had an entry. Stop one of the two, so
        that you do not take a double dose.
      </Notice>
    )
  );
};

export const AccountNotices = () => {
  const lapsed = useSelector(selectLapsed);
  const { displaced } = useSelector(selectSync);
  return (
    <>
      {lapsed ? <Lapsed /> : <LongSync />}
      <DoubledMedicines />
      {/* One at a time, so that the day's doses stay in sight. */}
      {displaced.length > 0 && (
        <DisplacedText key={versionOf(displaced[0])} record={displaced[0]} />
      )}
    </>
  );
};
