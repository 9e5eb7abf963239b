import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {Provider as ReduxProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import FeedbackProvider from '../Components/overlays/FeedbackProvider';
import {palettes} from '../constant/colors';
import type {Device} from '../device/ports';
import {ColorsContext} from '../hooks/useColors';
import {createI18n} from '../i18n/createI18n';
import {bestLanguage} from '../i18n/resources';
import {createPreferenceStore, usePreference} from '../redux/store';
import type {PhoneServices} from '../services/createPhoneServices';
import {DeviceContext, useDevice} from './DeviceContext';
import {PhoneServicesContext, ServicesContext} from './ServicesContext';

const Preferred = ({children}: {children: ReactNode}): ReactNode => {
  const device = useDevice();
  const language = bestLanguage([usePreference('language'), ...device.languages]);
  const i18n = useMemo(() => createI18n(language), [language]);
  const appearance = usePreference('appearance');
  useEffect(() => device.setAppearance(appearance), [device, appearance]);
  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  return (
    <I18nextProvider i18n={i18n}>
      <ColorsContext value={dark ? palettes.dark : palettes.light}>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        <FeedbackProvider>{children}</FeedbackProvider>
      </ColorsContext>
    </I18nextProvider>
  );
};

interface Props {
  device: Device;
  services: PhoneServices;
  children: ReactNode;
}

const Providers = ({device, services, children}: Props): ReactNode => {
  const [{store, persistor}] = useState(() => createPreferenceStore(device.storage));
  return (
    <DeviceContext value={device}>
      <ServicesContext value={services}>
        <PhoneServicesContext value={services}>
          <QueryClientProvider client={services.data.queryClient}>
            <ReduxProvider store={store}>
              <PersistGate persistor={persistor}>
                <Preferred>{children}</Preferred>
              </PersistGate>
            </ReduxProvider>
          </QueryClientProvider>
        </PhoneServicesContext>
      </ServicesContext>
    </DeviceContext>
  );
};

export default Providers;
