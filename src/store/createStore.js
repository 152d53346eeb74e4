import {
  combineSlices,
  configureStore,
  isRejectedWithValue,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {api} from './api';
import {entitlementSlice, selectEntitlement} from './entitlementSlice';
import {preferencesSlice} from './preferencesSlice';
import {shotsSlice} from './shotsSlice';

function createErrorMiddleware(onWriteError) {
  return () => next => action => {
    if (isRejectedWithValue(action) && action.meta.arg.type === 'mutation') {
      onWriteError(action.payload);
    }
    return next(action);
  };
}

/** Resolves the store once the persisted slices are loaded. */
export async function createStore({services, storage, onWriteError}) {
  const reducer = persistReducer(
    // A timeout would replace the stored slices with their initial state.
    {
      key: 'root',
      storage: {
        ...storage,
        setItem: (key, value) =>
          storage.setItem(key, value).catch(onWriteError),
      },
      whitelist: ['preferences', 'entitlement'],
      timeout: 0,
    },
    combineSlices(api, preferencesSlice, entitlementSlice, shotsSlice),
  );
  const store = configureStore({
    reducer,
    // Notifies at once, where the default waits for the next frame.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services}},
        // Both checks walk every cached list on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createErrorMiddleware(onWriteError)),
  });
  store.subscribe(() =>
    services.limits.setEntitlement(selectEntitlement(store.getState())),
  );
  await new Promise(resolve => persistStore(store, null, resolve));
  return store;
}
