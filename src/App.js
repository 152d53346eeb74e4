import {useEffect, useMemo, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {AppFrame} from './AppFrame';
import {ErrorBoundary} from './components/ErrorBoundary';
import {AppContext} from './hooks/AppContext';
import {useAppearance} from './hooks/useAppearance';
import {createI18n, resolveLanguage} from './languages/createI18n';
import {RootNavigator} from './navigation/RootNavigator';
import {RecoveryScreen} from './screens/backup/RecoveryScreen';
import {CrashScreen} from './screens/shared/CrashScreen';
import {startApp} from './startApp';

const renderCrashScreen = (error, retry) => (
  <CrashScreen error={error} onRetry={retry} />
);

function StartedApp() {
  const {colorScheme, language} = useAppearance();
  return (
    <AppFrame colorScheme={colorScheme} language={language}>
      <ErrorBoundary renderFallback={renderCrashScreen}>
        <RootNavigator />
      </ErrorBoundary>
    </AppFrame>
  );
}

function Startup({adapters, i18n, startOnce, onRetry}) {
  const [{services, store, error}, setStartup] = useState({});
  const context = useMemo(() => ({adapters, services}), [adapters, services]);
  const colorScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => {
    startOnce().then(setStartup, startError => setStartup({error: startError}));
  }, [startOnce]);

  return (
    <AppContext value={context}>
      {store ? (
        <Provider store={store}>
          <StartedApp />
        </Provider>
      ) : (
        <AppFrame colorScheme={colorScheme} language={i18n.language}>
          {error && <RecoveryScreen error={error} onRetry={onRetry} />}
        </AppFrame>
      )}
    </AppContext>
  );
}

/** Returns the root component. docs/adapters.md describes `adapters`. */
export function createApp(adapters) {
  const i18n = createI18n(
    resolveLanguage('system', adapters.locale.getLanguageTag()),
  );

  // Android can remount the root component in a running process.
  let startup = null;
  function startOnce() {
    startup ??= startApp(adapters, i18n).catch(error => {
      startup = null;
      throw error;
    });
    return startup;
  }

  return function App({initialMetrics = initialWindowMetrics}) {
    const [attemptCount, setAttemptCount] = useState(0);
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <I18nextProvider i18n={i18n}>
            <Startup
              key={attemptCount}
              adapters={adapters}
              i18n={i18n}
              startOnce={startOnce}
              onRetry={() => setAttemptCount(attemptCount + 1)}
            />
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
