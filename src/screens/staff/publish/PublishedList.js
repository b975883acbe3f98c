import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatDate } from '../../../../rules/dates';
import { listOf } from '../../../../rules/wording';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/FieldFrame';
import { Card, Column, Row } from '../../../components/layout';
import { ask } from '../../../components/modals/ask';
import { Text } from '../../../components/Text';
import { toast } from '../../../components/toast';
import { useTask } from '../../../hooks/useTask';
import { withdrawDispensing } from '../../../redux/thunks/publishing';
import { palette } from '../../../styles/theme';
import { Line } from './Line';

const PublishedCard = ({ dispensing, onChange }) => {
  const dispatch = useDispatch();
  const { id, patientName, memberNo, dispensedOn, withdrawnAt, lines } =
    dispensing;

  const withdraw = useTask(
    async () => {
      const sure = await ask({
        title: `Withdraw from ${patientName}?`,
        message: `This takes back ${listOf(lines.map(line => line.name))}. The patient is told when their app next checks, and reminders go on until then, so contact them if it is urgent.`,
        yes: 'Withdraw',
        danger: true,
      });
      if (sure) {
        await dispatch(withdrawDispensing(id));
        toast('Dispensing withdrawn');
        await onChange();
      }
    },
    { inline: true },
  );

  return (
    <Card>
      <Row spread style={styles.head}>
        <Column gap={0}>
          <Text kind="heading">{patientName}</Text>
          <Text kind="detail" tone="muted">
            Member {memberNo}, dispensed {formatDate(dispensedOn)}
          </Text>
        </Column>
        {withdrawnAt && <Badge tone="bad" icon="undo" text="Withdrawn" />}
      </Row>
      {lines.map(line => (
        <Line key={line.id} line={line} />
      ))}
      {!withdrawnAt && (
        <>
          <FieldError>
            {withdraw.error && `Not withdrawn. ${withdraw.error}`}
          </FieldError>
          <Button
            kind="danger"
            title="Withdraw"
            busy={withdraw.busy}
            onPress={withdraw.run}
          />
        </>
      )}
    </Card>
  );
};

export const PublishedList = ({ dispensings, onChange }) =>
  dispensings.map(dispensing => (
    <PublishedCard key={dispensing.id} {...{ dispensing, onChange }} />
  ));

const styles = StyleSheet.create({
  head: {
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
});
