import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MeScreen } from '../screens/patient/me/MeScreen';
import { MedicinesScreen } from '../screens/patient/medicines/MedicinesScreen';
import { PrescriptionsScreen } from '../screens/patient/prescriptions/PrescriptionsScreen';
import { TodayScreen } from '../screens/patient/today/TodayScreen';
import { PublishScreen } from '../screens/staff/publish/PublishScreen';
import { QueueScreen } from '../screens/staff/queue/QueueScreen';
import { OpenRecordScreen } from '../screens/staff/sharedRecord/OpenRecordScreen';
import { StaffAccountScreen } from '../screens/staff/StaffAccountScreen';
import { frontOnly } from './frontOnly';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const tabBar = props => <TabBar {...props} />;

const tab = (name, component, icon, title = name) => (
  <Tab.Screen name={name} component={component} options={{ title, icon }} />
);

const Tabs = ({ children }) => (
  <Tab.Navigator
    tabBar={tabBar}
    screenLayout={frontOnly}
    screenOptions={{ headerShown: false }}
  >
    {children}
  </Tab.Navigator>
);

export const PatientTabs = () => (
  <Tabs>
    {tab('Today', TodayScreen, 'calendar-check-outline')}
    {tab('Medicines', MedicinesScreen, 'pill')}
    {tab('Prescriptions', PrescriptionsScreen, 'file-send-outline')}
    {tab('Me', MeScreen, 'account-outline')}
  </Tabs>
);

export const StaffTabs = () => (
  <Tabs>
    {tab('Queue', QueueScreen, 'tray-full')}
    {tab('OpenRecord', OpenRecordScreen, 'book-open-outline', 'Shared record')}
    {tab('Publish', PublishScreen, 'send-outline')}
    {tab('StaffAccount', StaffAccountScreen, 'account-outline', 'Account')}
  </Tabs>
);
