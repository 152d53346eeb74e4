// A page that replaces the app, so that tests can call the browser's adapters directly.
import {createRoot} from 'react-dom/client';
import {connectToPhone} from '../../dev/preview/app/connectToPhone';
import {createRemoteAdapters} from '../../dev/preview/app/createRemoteAdapters';

connectToPhone().then(client => {
  const root = createRoot(document.getElementById('root'));
  window.adapters = createRemoteAdapters(client);
  window.renderComponent = (name, props) => {
    const Component = window.adapters.components[name];
    root.render(<Component {...props} />);
  };
  root.render(<p>Connected</p>);
});
