import { useDispatch, useSelector } from 'react-redux';
import { AccountLock } from '../../../components/AccountLock';
import { Button } from '../../../components/Button';
import { EmptyCard } from '../../../components/EmptyCard';
import { Loading } from '../../../components/Loading';
import { Notice } from '../../../components/Notice';
import { Thumbnail } from '../../../components/request/Photo';
import { RequestCard } from '../../../components/request/RequestCard';
import { Screen } from '../../../components/Screen';
import { useTask } from '../../../hooks/useTask';
import {
  selectHasQueued,
  selectPrescriptions,
  selectRequests,
} from '../../../redux/slices/prescriptionsSlice';
import { selectAccount } from '../../../redux/slices/sessionSlice';
import { fetchEarlierRequests } from '../../../redux/thunks/prescriptions';
import { bringInStep } from '../../../redux/thunks/sending';
import { SendingProblem } from './SendingProblem';

const PURPOSE =
  'Photograph a prescription and send it ahead, so that the pharmacy can have your medicine ready.';

const remarkOn = ({ cancelWanted, problem, rejectReason }) =>
  (cancelWanted && 'Waiting to be cancelled') ||
  (problem && `Not sent. ${problem}`) ||
  rejectReason;

export const PrescriptionsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const account = useSelector(selectAccount);
  const requests = useSelector(selectRequests);
  const { fetched, problem, more } = useSelector(selectPrescriptions);
  const hasQueued = useSelector(selectHasQueued);
  const showEarlier = useTask(() => dispatch(fetchEarlierRequests()));

  if (!account) {
    return (
      <Screen title="Prescriptions">
        {hasQueued && (
          <Notice tone="bad" title="A prescription is still queued">
            It waits on this device until you sign in again.
          </Notice>
        )}
        <AccountLock title="Sign in to send prescriptions">
          {PURPOSE}
        </AccountLock>
      </Screen>
    );
  }

  const startNew = () => navigation.navigate('NewRequest');
  const renderItem = ({ item }) => (
    <RequestCard
      request={item}
      title={item.pharmacyName}
      picture={<Thumbnail uri={item.thumbnail ?? item.photos[0]} />}
      remark={remarkOn(item)}
      onPress={() => navigation.navigate('Request', { id: item.id })}
    />
  );
  const empty = (
    <EmptyCard
      icon="file-send-outline"
      title={fetched ? 'No prescriptions sent yet' : 'None on this device'}
      action={{ title: 'Send a prescription', onPress: startNew }}
    >
      {PURPOSE}
    </EmptyCard>
  );

  return (
    <Screen
      title="Prescriptions"
      actions={
        <Button kind="outline" icon="plus" title="New" onPress={startNew} />
      }
      onRefresh={() => dispatch(bringInStep())}
      list={{
        data: requests,
        renderItem,
        ListEmptyComponent: fetched || problem ? empty : <Loading />,
        ListFooterComponent: more ? (
          <Button
            kind="outline"
            title="Show earlier"
            busy={showEarlier.busy}
            onPress={showEarlier.run}
          />
        ) : null,
      }}
    >
      {problem && <SendingProblem />}
    </Screen>
  );
};
