import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as ReduxProvider} from 'react-redux';
import {Directed} from './components/layout';
import {Toasts} from './components/Toasts';
import {DeviceContext} from './contexts/DeviceContext';
import {LanguageProvider, useLanguage} from './contexts/LanguageContext';
import {LogbookContext, useLogbook} from './contexts/LogbookContext';
import {ThemeProvider, useTheme} from './contexts/ThemeContext';
import type {Device} from './device/types';
import {Navigation} from './screens/Navigation';
import {RecoveryBoundary} from './screens/RecoveryBoundary';
import {readDocuments} from './state/documents';
import {createAppStore} from './state/store';
import {openDocuments} from './tasks/documents';
import {createLogbook} from './tasks/records/logbook';

function Shell() {
  const {direction} = useLanguage();
  const {scheme} = useTheme();
  const {loadRecords} = useLogbook();

  // The history loads behind the first screen, once that has been drawn.
  useEffect(() => {
    const frame = requestAnimationFrame(() => loadRecords());
    return () => cancelAnimationFrame(frame);
  }, [loadRecords]);

  return (
    <Directed direction={direction} style={styles.root}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <RecoveryBoundary>
        <Navigation />
      </RecoveryBoundary>
      <Toasts />
    </Directed>
  );
}

export function App({device}: {device: Device}) {
  const [store] = useState(() => createAppStore(openDocuments(device.store)));
  const [logbook] = useState(() => createLogbook(device));
  const [ready, setReady] = useState(false);

  // Nothing is drawn before the saved theme and language are known.
  useEffect(() => {
    Promise.all([store.dispatch(readDocuments()), logbook.loadAthletes()]).then(
      () => setReady(true),
    );
  }, [store, logbook]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <ReduxProvider store={store}>
            <LogbookContext value={logbook}>
              {ready && (
                <ThemeProvider>
                  <LanguageProvider>
                    <Shell />
                  </LanguageProvider>
                </ThemeProvider>
              )}
            </LogbookContext>
          </ReduxProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
