import { DoseStatus } from '../../../components/DoseStatus';
import { Row } from '../../../components/layout';

export const DoseCounts = ({ counts }) =>
  Object.values(counts).some(Boolean) && (
    <Row wrap>
      {Object.entries(counts).map(([status, count]) => (
        <DoseStatus key={status} status={status} count={count} />
      ))}
    </Row>
  );
