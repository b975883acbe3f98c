import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatDate } from '../../../../rules/dates';
import { Refusal } from '../../../../rules/refusal';
import { canMove } from '../../../../rules/requestStatus';
import { Button } from '../../../components/Button';
import { Fact, Row } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { Notice } from '../../../components/Notice';
import { SentPhotos } from '../../../components/request/Photo';
import { RequestFacts } from '../../../components/request/RequestFacts';
import { Screen } from '../../../components/Screen';
import { useServerData } from '../../../hooks/useServerData';
import { useTask } from '../../../hooks/useTask';
import {
  moveRequest,
  openRequest,
  QUEUE_REFRESH_MS,
} from '../../../redux/thunks/queue';
import { RejectSheet } from './RejectSheet';
import { senderOf } from './sender';

const MOVES = [
  { to: 'rejected', title: 'Reject', kind: 'danger' },
  { to: 'preparing', title: 'Preparing', kind: 'outline' },
  { to: 'ready', title: 'Ready' },
  { to: 'picked_up', title: 'Picked up' },
];

const Details = ({ request, onPublish }) => {
  const { status, memberNo, birthDate } = request;
  const isCancelled = status === 'cancelled';
  return (
    <>
      {isCancelled && (
        <Notice tone="bad" title="The patient cancelled this">
          Do not prepare it.
        </Notice>
      )}
      <RequestFacts request={request} title={senderOf(request)}>
        {memberNo && (
          <Row wrap gap={24} style={styles.member}>
            <Fact label="Member number">{memberNo}</Fact>
            <Fact label="Date of birth">{formatDate(birthDate)}</Fact>
          </Row>
        )}
      </RequestFacts>
      {memberNo && !isCancelled && status !== 'rejected' && (
        <Button
          kind="outline"
          icon="send-outline"
          title="Publish dispensing"
          onPress={onPublish}
        />
      )}
      {!isCancelled && <SentPhotos request={request} />}
    </>
  );
};

export const QueueItemScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const dispatch = useDispatch();
  const {
    data: request,
    error,
    retry,
  } = useServerData(
    useCallback(() => openRequest(id), [id]),
    QUEUE_REFRESH_MS,
  );
  const [rejecting, setRejecting] = useState(false);

  const moveTo = async (status, reason) => {
    const { message } = await dispatch(moveRequest(id, { status, reason }));
    await retry();
    if (message) {
      throw new Refusal(message);
    }
  };
  const move = useTask(moveTo);

  const buttons = MOVES.filter(
    ({ to }) => request && canMove(request.status, to, 'staff'),
  ).map(({ to, ...look }) => (
    <Button
      key={to}
      {...look}
      disabled={move.busy}
      onPress={() => (to === 'rejected' ? setRejecting(true) : move.run(to))}
      style={styles.move}
    />
  ));

  return (
    <>
      <Screen
        title="Prescription"
        footer={buttons.length > 0 && <Row wrap>{buttons}</Row>}
      >
        {(error || request === undefined) && (
          <Loading error={error} retry={retry} />
        )}
        {request === null && (
          <Notice tone="bad" title="This is no longer available">
            The patient has deleted their account.
          </Notice>
        )}
        {request && (
          <Details
            request={request}
            onPublish={() =>
              navigation.navigate('PublishDispensing', {
                memberNo: request.memberNo,
              })
            }
          />
        )}
      </Screen>
      <RejectSheet
        open={rejecting}
        onReject={reason => moveTo('rejected', reason)}
        onClose={() => setRejecting(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  member: { rowGap: 12 },
  move: { flexGrow: 1, minHeight: 56 },
});
