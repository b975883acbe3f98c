import { Card, Fact, Row } from '../layout';
import { Text } from '../Text';
import { RequestStatus } from './RequestStatus';
import { useRequestTimes } from './useRequestTimes';

/** The head of a request's own screen. Children go under the status. */
export const RequestFacts = ({ request, title, children }) => {
  const { made, pickup } = useRequestTimes(request);
  return (
    <Card title={title}>
      <Row wrap aria-live="polite">
        <RequestStatus status={request.status} />
        <Text kind="detail" tone="muted">
          {made}
        </Text>
      </Row>
      {children}
      <Fact label="Reason">{request.rejectReason}</Fact>
      <Fact label="Preferred pickup time">{pickup}</Fact>
      <Fact label="Note">{request.note}</Fact>
    </Card>
  );
};
