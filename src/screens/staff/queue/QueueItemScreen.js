import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatDate } from '../../../../rules/dates';
import { Refusal } from '../../../../rules/refusal';
import { canMove, isClosed } from '../../../../rules/requestStatus';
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

// Each keeps its place, so that a double click cannot take two steps.
const STEPS = {
  preparing: 'Preparing',
  ready: 'Ready',
  picked_up: 'Picked up',
};

const Details = ({ request, onPublish, onReject }) => {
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
      <Row wrap>
        {memberNo && !isCancelled && status !== 'rejected' && (
          <Button
            kind="outline"
            icon="send-outline"
            title="Publish dispensing"
            onPress={onPublish}
            style={styles.wide}
          />
        )}
        {canMove(status, 'rejected', 'staff') && (
          <Button
            kind="danger"
            title="Reject"
            onPress={onReject}
            style={styles.wide}
          />
        )}
      </Row>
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

  const steps = request && !isClosed(request.status) && (
    <Row wrap>
      {Object.entries(STEPS).map(([to, title]) => (
        <Button
          key={to}
          kind={to === 'preparing' ? 'outline' : 'main'}
          title={title}
          disabled={move.busy || !canMove(request.status, to, 'staff')}
          onPress={() => move.run(to)}
          style={styles.step}
        />
      ))}
    </Row>
  );

  return (
    <>
      <Screen title="Prescription" footer={steps}>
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
            onReject={() => setRejecting(true)}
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
  wide: { flexGrow: 1 },
  step: { flexGrow: 1, minHeight: 56, paddingHorizontal: 8 },
});
