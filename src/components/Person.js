import { RoundIcon } from './Icon';
import { Column, Row } from './layout';
import { Heading, Text } from './Text';

/** Who is signed in, at the head of a card. */
export const Person = ({ icon = 'account-outline', name, detail }) => (
  <Row gap={12}>
    <RoundIcon name={icon} size={52} />
    <Column grow gap={0}>
      <Heading>{name}</Heading>
      {detail ? <Text tone="muted">{detail}</Text> : null}
    </Column>
  </Row>
);
