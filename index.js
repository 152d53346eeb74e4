import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {createApp} from './src/App';
import {createDeviceAdapters} from './src/device/createDeviceAdapters';

// Runs at bundle load, not in the provider callback: creating the adapters
// registers the handler for notification events in the background.
const App = createApp(createDeviceAdapters());

AppRegistry.registerComponent(appName, () => App);
