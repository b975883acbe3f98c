import { formatDate } from '../../../rules/dates';
import { Card, Fact, Row } from '../../components/layout';
import { Heading, Text } from '../../components/Text';

/** Heads a staff screen with whose it is. */
export const PatientCard = ({
  patient: { name, memberNo, birthDate, email },
}) => (
  <Card>
    <Heading kind="title">{name ?? 'Name not on record'}</Heading>
    {name ? (
      <Row spread>
        <Fact label="Date of birth">{formatDate(birthDate)}</Fact>
        <Fact label="Member number">{memberNo}</Fact>
      </Row>
    ) : (
      <Text>
        This patient has not linked a member number. Check that their phone says
        your pharmacy has opened the record.
      </Text>
    )}
    <Fact label="Account">{email}</Fact>
  </Card>
);
