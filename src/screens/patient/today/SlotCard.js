import { StyleSheet } from 'react-native';
import { countByStatus } from '../../../../rules/schedule';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Card, Column, Row } from '../../../components/layout';
import { Heading, Text } from '../../../components/Text';
import { besideText, palette, TOUCH_TARGET } from '../../../styles/theme';
import { DoseRow } from './DoseRow';

const SLOT_ICONS = {
  morning: 'weather-sunset-up',
  noon: 'white-balance-sunny',
  evening: 'weather-sunset-down',
  bedtime: 'weather-night',
};

export const SlotCard = ({
  ref,
  group,
  isLastNight,
  highlighted,
  zone,
  marking,
  onChangeTime,
}) => {
  const { slot, doses } = group;
  const title = isLastNight ? 'Last night' : slot.label;
  const { taken, unmarked } = countByStatus(doses);
  return (
    <Card
      ref={ref}
      gap={8}
      style={[styles.card, highlighted && styles.highlighted]}
    >
      <Row spread style={styles.head}>
        <Row style={styles.name}>
          <Icon
            name={SLOT_ICONS[slot.id] ?? 'clock-outline'}
            tone="accent"
            size={28}
          />
          <Column grow gap={0}>
            <Heading>{title}</Heading>
            <Text tone="muted">{slot.time}</Text>
          </Column>
        </Row>
        <Row style={styles.action}>
          {unmarked > 0 ? (
            <Button
              kind="outline"
              icon="check-all"
              title="Take all"
              label={`Take all, ${title}`}
              onPress={() => marking.takeAll(group)}
            />
          ) : (
            <Badge
              tone={taken === doses.length ? 'good' : 'muted'}
              text={`${taken} of ${doses.length} taken`}
            />
          )}
        </Row>
      </Row>
      {doses.map(dose => (
        <DoseRow
          key={dose.id}
          slotTitle={title}
          {...{ dose, slot, zone, marking, onChangeTime }}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 10, borderWidth: 2, borderColor: palette.paper },
  highlighted: { borderColor: palette.accent },
  head: { paddingLeft: 10 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: besideText(120), gap: 12 },
  // The button and the badge take the same room, so rows never move under a finger.
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: besideText(116),
    justifyContent: 'flex-end',
  },
});
