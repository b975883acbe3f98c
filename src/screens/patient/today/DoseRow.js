import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { localTime } from '../../../../rules/dates';
import { formatAmount } from '../../../../rules/units';
import { DOSE_LOOKS } from '../../../components/DoseStatus';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/layout';
import { MedicineName } from '../../../components/MedicineName';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { radius, tones } from '../../../styles/theme';

const TIME_WIDTH = 56;

// Doses are computed afresh after each mark, but only the marked row needs drawing.
const isSameRow = ({ dose, ...props }, { dose: next, ...nextProps }) =>
  shallowEqual(dose, next) && shallowEqual(props, nextProps);

export const DoseRow = memo(props => {
  const { dose, slot, slotTitle, zone, marking, onChangeTime } = props;
  const { medicine, status, markedAt } = dose;
  const { word, icon, tone } = DOSE_LOOKS[dose.overdue ? 'overdue' : status];
  const amount = formatAmount(dose.amount, dose.unit);
  const time = markedAt && localTime(markedAt, zone);

  return (
    <View style={[styles.row, { backgroundColor: tones[tone].fill }]}>
      <Tappable
        label={`${medicine.name}, ${amount}, ${slotTitle}, ${status}`}
        accessibilityHint={[medicine.strength, dose.overdue && word]
          .filter(Boolean)
          .join('. ')}
        onPress={() => marking.cycle(dose, slot)}
        style={styles.dose}
      >
        <Icon name={icon} tone={tone} size={32} />
        <Column grow gap={0}>
          <MedicineName medicine={medicine} />
          <Text>
            {amount} ·{' '}
            <Text bold tone={tone}>
              {word}
            </Text>
          </Text>
        </Column>
      </Tappable>
      {status === 'taken' && (
        <Tappable
          label={`Change time ${time}, ${medicine.name}`}
          onPress={() => onChangeTime(dose)}
          style={styles.time}
        >
          <Icon name="clock-edit-outline" tone={tone} size={20} />
          <Text kind="fixed" bold tone={tone}>
            {time}
          </Text>
        </Tappable>
      )}
      {status === 'skipped' && (
        <View style={[styles.time, styles.passThrough]}>
          <Text kind="fixed" bold tone={tone}>
            {time}
          </Text>
        </View>
      )}
    </View>
  );
}, isSameRow);

const styles = StyleSheet.create({
  row: { borderRadius: radius.card },
  dose: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingLeft: 8,
    paddingRight: TIME_WIDTH,
    borderRadius: radius.card,
  },
  time: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TIME_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  passThrough: { pointerEvents: 'none' },
});
