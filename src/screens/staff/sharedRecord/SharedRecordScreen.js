import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { SHARED_DAYS } from '../../../../rules/sharedRecord';
import { EmptyCard } from '../../../components/EmptyCard';
import { Card } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Heading, Text } from '../../../components/Text';
import { useCountdown } from '../../../hooks/useCountdown';
import { useServerData } from '../../../hooks/useServerData';
import { loadSharedRecord } from '../../../redux/thunks/sharing';
import { PatientCard } from '../PatientCard';
import { SharedDays } from './SharedDays';
import { SharedMedicine } from './SharedMedicine';

const REFRESH_MS = 5000;

// Memoised, because the countdown renders the screen every second.
const Record = memo(({ patient, allergies, medicines, days, today, zone }) => (
  <>
    <PatientCard patient={patient} />
    <Card title="Allergies">
      {allergies ? (
        <Text selectable>{allergies}</Text>
      ) : (
        <Notice icon="alert-outline" title="Not entered">
          This does not mean none. Ask the patient.
        </Notice>
      )}
    </Card>
    <Heading>Medicines</Heading>
    {medicines.length === 0 && (
      <Card>
        <Text tone="muted">
          No medicines are recorded for the last {SHARED_DAYS} days.
        </Text>
      </Card>
    )}
    {medicines.map(medicine => (
      <SharedMedicine key={medicine.id} medicine={medicine} today={today} />
    ))}
    <SharedDays days={days} zone={zone} />
  </>
));

export const SharedRecordScreen = ({ navigation, route: { params } }) => {
  const { data: record, ...loading } = useServerData(
    useCallback(() => loadSharedRecord(params.id), [params.id]),
    REFRESH_MS,
  );
  const left = useCountdown(record?.endsAt);
  const isClosed = record !== undefined && !left;
  // With no answer from the server, the patient may have stopped sharing unseen.
  const isOpen = left && !loading.error;

  return (
    <Screen
      title="Shared record"
      actions={
        isOpen && (
          <Text
            role="timer"
            kind="detail"
            tone="muted"
            bold
            style={styles.timer}
          >
            Closes in {left}
          </Text>
        )
      }
    >
      {isOpen && <Record {...record} />}
      {!isOpen && !isClosed && <Loading {...loading} />}
      {left && loading.error && (
        <Text center tone="muted">
          The record is hidden until the server confirms that it is still
          shared.
        </Text>
      )}
      {isClosed && (
        <EmptyCard
          icon="lock-outline"
          title="This record is closed"
          action={{ title: 'Enter another code', onPress: navigation.goBack }}
        >
          The code has expired, or the patient stopped sharing.
        </EmptyCard>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ timer: { marginLeft: 12, marginRight: 4 } });
