import {showErrorToast} from './components/Toasts';
import {createFormats} from './languages/formats';
import {createServices} from './services/createServices';
import {openPreferenceStorage} from './services/preferenceStorage';
import {createStore} from './store/createStore';

/** Opens the stored data, and resolves the services and the store built on it. */
export async function startApp(adapters, i18n) {
  const storage = await openPreferenceStorage(adapters);
  const services = await createServices(adapters).catch(async error => {
    await storage.close();
    throw error;
  });
  const store = await createStore({
    services,
    storage,
    onWriteError: error =>
      showErrorToast(createFormats(i18n.t, i18n.language).formatError(error)),
  });
  return {services, store};
}
