/** The app: its providers, on the services that an entry point hands in. */
import { type ReactElement, useEffect, useState } from 'react';
import { AppState, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Notices } from './components/common/Notices';
import { CrashGuard } from './components/common/Recovery';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppStore } from './store';
import { resume } from './store/launch';
import { storeFilters } from './store/search/filters';
import { colors } from './theme';
import type { Services } from './types/services';

export function App({ services }: { services: Services }): ReactElement {
  const [{ store, start }] = useState(() => createAppStore(services));

  useEffect(start, [start]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void store.dispatch(resume());
    });
    return () => subscription.remove();
  }, [store]);

  // The view is remembered, so a map that crashed would otherwise crash every new start too.
  const leaveMapView = (): void => void store.dispatch(storeFilters({ view: 'list' }));

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <StatusBar barStyle="light-content" />
            <CrashGuard onCrash={leaveMapView}>
              <RootNavigator />
              <Notices />
            </CrashGuard>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.canvas },
});
