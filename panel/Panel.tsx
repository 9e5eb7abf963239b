import '@mantine/core/styles.css';
import '@mantine/dropzone/styles.css';
import '@mantine/notifications/styles.css';
import './shell/panel.css';
import {MantineProvider} from '@mantine/core';
import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createBrowserRouter} from 'react-router';
import {RouterProvider} from 'react-router/dom';
import {ServicesContext} from '../src/context/ServicesContext';
import {createI18n} from '../src/i18n/createI18n';
import {createServices, type Platform} from '../src/services/createServices';
import FeedbackProvider from './shell/FeedbackProvider';
import {createPanelTheme, themeVariables} from './shell/theme';
import {useLanguage} from './hooks/usePreferences';
import SignInGate from './signIn/SignInGate';

// Only a data router can hold a navigation back. The shell matches the pages.
const router = createBrowserRouter([{path: '*', Component: SignInGate}]);

const Panel = ({platform}: {platform: Platform}): ReactNode => {
  const [services] = useState(() => createServices(platform));
  useEffect(() => services.start(), [services]);

  const [language] = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  const theme = useMemo(() => createPanelTheme(i18n.t('close')), [i18n]);
  useEffect(() => void (document.documentElement.lang = language), [language]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.data.queryClient}>
        <I18nextProvider i18n={i18n}>
          <MantineProvider
            theme={theme}
            cssVariablesResolver={themeVariables}
            defaultColorScheme="auto">
            <FeedbackProvider>
              <RouterProvider router={router} onError={error => services.report(error)} />
            </FeedbackProvider>
          </MantineProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
};

export default Panel;
