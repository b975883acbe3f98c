import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Loading } from '../components/Loading';
import { QuestionHost } from '../components/modals/ask';
import { ToastHost } from '../components/toast';
import {
  selectNotebookError,
  selectNotebookLoaded,
} from '../redux/slices/notebookSlice';
import { isJoinOpen, selectSession } from '../redux/slices/sessionSlice';
import { loadNotebook } from '../redux/thunks/notebook';
import { restoreSession } from '../redux/thunks/session';
import { JoinScreen } from '../screens/entry/JoinScreen';
import { WelcomeScreen } from '../screens/entry/WelcomeScreen';
import { accountRoutes, signInRoutes } from '../screens/patient/account/routes';
import { barcodeRoutes } from '../screens/patient/barcode/routes';
import { meRoutes } from '../screens/patient/me/routes';
import { medicineRoutes } from '../screens/patient/medicines/routes';
import { prescriptionRoutes } from '../screens/patient/prescriptions/routes';
import { PageAlerts } from '../screens/patient/reminders/PageAlerts';
import { ReminderHost } from '../screens/patient/reminders/ReminderHost';
import { reminderRoutes } from '../screens/patient/reminders/routes';
import { sharingRoutes } from '../screens/patient/sharing/routes';
import { statementRoutes } from '../screens/patient/statement/routes';
import { publishRoutes } from '../screens/staff/publish/routes';
import { queueRoutes } from '../screens/staff/queue/routes';
import { sharedRecordRoutes } from '../screens/staff/sharedRecord/routes';
import { Navigator } from './Navigator';
import { PatientTabs, StaffTabs } from './Tabs';

const PatientHome = () => (
  <>
    <PatientTabs />
    <ReminderHost />
  </>
);

const notebookRoutes = {
  Tabs: PatientHome,
  ...medicineRoutes,
  ...meRoutes,
  ...reminderRoutes,
  ...barcodeRoutes,
  ...statementRoutes,
  ...prescriptionRoutes,
  ...sharingRoutes,
};

const ROUTES = {
  entry: { Welcome: WelcomeScreen, ...signInRoutes },
  join: { Join: JoinScreen },
  notebookOnly: { ...notebookRoutes, ...signInRoutes },
  patient: { ...notebookRoutes, ...accountRoutes },
  staff: {
    Tabs: StaffTabs,
    ...queueRoutes,
    ...sharedRecordRoutes,
    ...publishRoutes,
  },
};

const sideOf = session => {
  if (isJoinOpen(session)) {
    return 'join';
  }
  return session.account?.role ?? (session.owner ? 'notebookOnly' : 'entry');
};

const Waiting = props => (
  <SafeAreaView style={styles.waiting}>
    <ScrollView>
      <Loading {...props} />
    </ScrollView>
  </SafeAreaView>
);

/** Which screens exist depends on who is signed in. */
export const RootNavigator = () => {
  const dispatch = useDispatch();
  const session = useSelector(selectSession);
  const { restored, error, owner, account } = session;
  const loaded = useSelector(selectNotebookLoaded);
  const notebookError = useSelector(selectNotebookError);

  if (!restored) {
    return <Waiting error={error} retry={() => dispatch(restoreSession())} />;
  }

  // The key drops every screen, question and toast when the person changes.
  return (
    <Fragment key={owner ?? account?.id}>
      <PageAlerts />
      {owner && !loaded ? (
        <Waiting error={notebookError} retry={() => dispatch(loadNotebook())} />
      ) : (
        <Navigator routes={ROUTES[sideOf(session)]} />
      )}
      <QuestionHost />
      <ToastHost />
    </Fragment>
  );
};

const styles = StyleSheet.create({
  waiting: { flex: 1, padding: 16 },
});
