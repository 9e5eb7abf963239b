import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import FeedbackProvider from '../../../src/Components/overlays/FeedbackProvider';
import {DeviceContext} from '../../../src/context/DeviceContext';
import {ServicesContext} from '../../../src/context/ServicesContext';
import {createI18n} from '../../../src/i18n/createI18n';
import {createPreferenceStore} from '../../../src/redux/store';
import {createMemoryStore} from '../../../src/services/data/memoryStore';

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Renders a shared part with the wording, preferences and feedback that the app gives it. */
export async function renderInApp(element, language = 'en') {
  const device = {vibrate: jest.fn()};
  const services = {report: jest.fn()};
  const {store} = createPreferenceStore(createMemoryStore());
  await render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <DeviceContext value={device}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <I18nextProvider i18n={createI18n(language)}>
              <FeedbackProvider>{element}</FeedbackProvider>
            </I18nextProvider>
          </Provider>
        </ServicesContext>
      </DeviceContext>
    </SafeAreaProvider>,
  );
  return {device, services, store};
}
