import { StyleSheet } from 'react-native';
import { localTime, shortDate } from '../../../../rules/dates';
import { formatAmount } from '../../../../rules/units';
import { countOf } from '../../../../rules/wording';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Card, Column, Row } from '../../../components/layout';
import { MedicineName } from '../../../components/MedicineName';
import { Heading, Text } from '../../../components/Text';
import { useTask } from '../../../hooks/useTask';
import { palette, radius } from '../../../styles/theme';

const AsNeededRow = ({ item, date, today, zone, marking, onChangeTime }) => {
  const { medicine, offer, intakes, last, in24Hours } = item;
  const log = useTask(() => marking.log(offer, medicine));
  const timeOf = intake => localTime(intake.markedAt, zone);
  const lastDay =
    last?.date === today ? 'today' : last && shortDate(last.date, today);
  const amount = offer && formatAmount(offer.amount, offer.unit);
  const action =
    date === today
      ? { title: `Take ${amount} now`, onPress: log.run }
      : {
          title: `Add ${amount}`,
          onPress: () => onChangeTime({ ...offer, date, medicine }),
        };

  return (
    <Column gap={8} style={styles.row}>
      <Column gap={0}>
        <MedicineName medicine={medicine} />
        {medicine.usageText ? (
          <Text tone="muted">{medicine.usageText}</Text>
        ) : null}
        {date === today && (
          <Text>
            {last && `Last taken ${lastDay} at ${timeOf(last)}\n`}
            {in24Hours ? countOf(in24Hours, 'time') : 'Not taken'} in the last
            24 hours
          </Text>
        )}
        {date !== today && intakes.length === 0 && (
          <Text tone="muted">Not taken on this day</Text>
        )}
      </Column>
      {offer && date <= today && (
        <Button
          kind="outline"
          icon="plus"
          {...action}
          label={`${action.title}, ${medicine.name}`}
        />
      )}
      {intakes.length > 0 && (
        <Row wrap gap={0}>
          {intakes.map(intake => (
            <Button
              key={intake.id}
              kind="plain"
              icon="clock-edit-outline"
              title={timeOf(intake)}
              label={`Change time ${timeOf(intake)}, ${medicine.name}`}
              onPress={() => onChangeTime({ ...intake, medicine })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
};

export const AsNeededCard = ({ items, ...shared }) => (
  <Card gap={8} style={styles.card}>
    <Row gap={12} style={styles.head}>
      <Icon name="medical-bag" tone="accent" size={28} />
      <Heading>As needed</Heading>
    </Row>
    {items.map(item => (
      <AsNeededRow key={item.medicine.id} item={item} {...shared} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 12 },
  head: { padding: 10 },
  row: {
    padding: 12,
    borderRadius: radius.card,
    backgroundColor: palette.ground,
  },
});
