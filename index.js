import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { registerReminderHandler } from './src/background/reminders';
import { registerEventFetch } from './src/background/requestEvents';

// These run with no screen mounted, so they are registered before the app is.
registerReminderHandler();
registerEventFetch();

AppRegistry.registerComponent(name, () => App);
