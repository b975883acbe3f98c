import { useDispatch, useSelector } from 'react-redux';
import { canMove, isUnsent } from '../../../../rules/requestStatus';
import { Button } from '../../../components/Button';
import { EmptyCard } from '../../../components/EmptyCard';
import { ask } from '../../../components/modals/ask';
import { Notice } from '../../../components/Notice';
import { Photo, SentPhotos } from '../../../components/request/Photo';
import { RequestFacts } from '../../../components/request/RequestFacts';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { toast } from '../../../components/toast';
import { useTask } from '../../../hooks/useTask';
import { selectRequest } from '../../../redux/slices/prescriptionsSlice';
import {
  bringInStep,
  cancelRequest,
  discardDraft,
} from '../../../redux/thunks/sending';
import { SendingProblem } from './SendingProblem';

const MEANINGS = {
  draft: 'The pharmacy does not have this.',
  queued:
    'This is waiting on your device. It will be sent as soon as there is a connection.',
  sent: 'It has reached the pharmacy, which has not opened it yet.',
  received: 'The pharmacy has opened it. To change or cancel it, contact them.',
  preparing: 'The pharmacy is preparing your medicine.',
  ready: 'Your medicine is ready. Bring the paper prescription with you.',
  picked_up: 'Your medicine has been picked up.',
  rejected: 'The pharmacy will not prepare this.',
  cancelled: 'You cancelled this.',
};

const CANCELLING =
  'This may have reached the pharmacy. It will be cancelled as soon as there is a connection, unless they have opened it.';

export const RequestScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const dispatch = useDispatch();
  const request = useSelector(state => selectRequest(state, id));

  const cancel = useTask(async () => {
    const sure = await ask({
      title: 'Cancel this prescription?',
      message:
        'The pharmacy will not prepare it. You can still use the paper prescription.',
      yes: 'Yes, cancel',
      no: 'Keep it',
      danger: true,
    });
    if (sure && (await dispatch(cancelRequest(id)))) {
      toast('Prescription cancelled');
      navigation.goBack();
    }
  });

  const discard = useTask(async () => {
    const sure = await ask({
      title: 'Delete this draft?',
      message: 'Its photos are removed from the app.',
      yes: 'Delete',
      danger: true,
    });
    if (sure) {
      await dispatch(discardDraft(id));
      navigation.goBack();
    }
  });

  if (!request) {
    return (
      <Screen title="Prescription">
        <EmptyCard icon="cancel" title="This is no longer in your list" />
      </Screen>
    );
  }

  const { status, cancelWanted, problem } = request;
  const draftActions = status === 'draft' && (
    <>
      <Button
        title="Edit and send"
        onPress={() => navigation.navigate('NewRequest', { draftId: id })}
      />
      <Button kind="danger" title="Delete draft" onPress={discard.run} />
    </>
  );
  const cancelAction = canMove(status, 'cancelled', 'patient') && (
    <Button
      kind="danger"
      title="Cancel prescription"
      busy={cancel.busy}
      onPress={cancel.run}
    />
  );

  return (
    <Screen
      title="Prescription"
      footer={!cancelWanted && (draftActions || cancelAction)}
      onRefresh={() => dispatch(bringInStep())}
    >
      {problem ? (
        <Notice tone="bad" title="Not sent">
          {problem}
        </Notice>
      ) : (
        <SendingProblem />
      )}
      <RequestFacts request={request} title={request.pharmacyName}>
        <Text>{cancelWanted ? CANCELLING : MEANINGS[status]}</Text>
      </RequestFacts>
      {isUnsent(status) ? (
        request.photos.map(
          (uri, n) => uri && <Photo key={n} uri={uri} number={n + 1} />,
        )
      ) : (
        <SentPhotos request={request} />
      )}
    </Screen>
  );
};
