import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';

// Asks the browser not to clear the notebook when it runs short of space.
navigator.storage?.persist();

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('app') });
