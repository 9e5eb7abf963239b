import {useEffect, useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {CrashGuard, OfflineBar} from './src/Components';
import Providers from './src/context/Providers';
import type {Device} from './src/device/ports';
import {useColors} from './src/hooks/useColors';
import SignInGate from './src/Navigations/SignInGate';
import PushSignOut from './src/Screens/Notifications/PushSignOut';
import {createPhoneServices} from './src/services/createPhoneServices';

/** Keeps every screen clear of the status bar, the Offline bar and the keyboard. */
const Frame = (): ReactNode => (
  <KeyboardAvoidingView
    behavior="padding"
    style={[styles.fill, {backgroundColor: useColors().page}]}>
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
      <OfflineBar />
      <CrashGuard>
        <SignInGate />
      </CrashGuard>
    </SafeAreaView>
  </KeyboardAvoidingView>
);

const App = ({device}: {device: Device}): ReactNode => {
  const [services] = useState(() => createPhoneServices(device));
  useEffect(() => services.start(), [services]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Providers device={device} services={services}>
          <Frame />
          <PushSignOut />
        </Providers>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default App;
