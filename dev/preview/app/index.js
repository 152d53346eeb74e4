import {AppRegistry} from 'react-native';
import {createApp} from '../../../src/App';
import {connectToPhone} from './connectToPhone';
import {createRemoteAdapters} from './createRemoteAdapters';

async function startApp() {
  const adapters = createRemoteAdapters(await connectToPhone());
  document.documentElement.lang = adapters.locale.getLanguageTag();
  const App = createApp(adapters);
  AppRegistry.registerComponent('Tankarte', () => App);
  AppRegistry.runApplication('Tankarte', {
    rootTag: document.getElementById('root'),
  });
}

startApp();
