import { StyleSheet } from 'react-native';
import { statusWord } from '../../../rules/requestStatus';
import { besideText } from '../../styles/theme';
import { Icon } from '../Icon';
import { Card, Column, Row } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { RequestStatus } from './RequestStatus';
import { useRequestTimes } from './useRequestTimes';

/** A request in a list. `picture` goes on its left, and `remark` at its foot. */
export const RequestCard = ({ request, title, picture, remark, onPress }) => {
  const { made, pickup } = useRequestTimes(request);
  return (
    <Tappable
      label={[
        `${title}, ${statusWord(request.status)}`,
        made,
        `Pickup: ${pickup}`,
        remark,
      ]
        .filter(Boolean)
        .join('. ')}
      onPress={onPress}
    >
      <Card>
        <Row wrap gap={12}>
          {picture}
          <Row gap={0} style={styles.words}>
            <Column grow gap={4}>
              <Text bold>{title}</Text>
              <Row wrap>
                <RequestStatus status={request.status} />
                <Text kind="detail" tone="muted">
                  {made}
                </Text>
              </Row>
              <Text kind="detail">Pickup: {pickup}</Text>
              {remark ? (
                <Text kind="detail" bold>
                  {remark}
                </Text>
              ) : null}
            </Column>
            <Icon name="chevron-right" tone="muted" />
          </Row>
        </Row>
      </Card>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: besideText(160) },
});
