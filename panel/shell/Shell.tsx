import {Alert, AppShell, Burger, Button, Group, ScrollArea, Text} from '@mantine/core';
import {useDidUpdate, useDisclosure} from '@mantine/hooks';
import {Suspense, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Navigate, Route, Routes, useLocation} from 'react-router';
import ErrorBoundary from '../../src/Components/states/ErrorBoundary';
import {useCompany} from '../../src/context/CompanyContext';
import {useServices} from '../../src/context/ServicesContext';
import {useOnline} from '../../src/hooks/useOnline';
import {NotReady} from '../components';
import mark from '../mark.svg';
import {pages} from '../pages';
import AccountMenu from './AccountMenu';
import SideBar from './SideBar';

const Shell = (): ReactNode => {
  const {t} = useTranslation();
  const company = useCompany();
  const {report} = useServices();
  const {pathname} = useLocation();
  const [menuOpen, menu] = useDisclosure();
  const landing = pages.find(page => page.link && page.allowed(company));
  const main = useRef<HTMLElement>(null);
  useDidUpdate(() => {
    window.scrollTo(0, 0);
    main.current?.focus({preventScroll: true});
  }, [pathname]);
  return (
    <AppShell
      header={{height: 56}}
      navbar={{width: 232, breakpoint: 'md', collapsed: {mobile: !menuOpen}}}
      padding={{base: 'md', sm: 'lg'}}>
      <AppShell.Header className="no-print">
        <Button component="a" href="#content" className="skip-link">
          {t('panel.skipToContent')}
        </Button>
        <Group h="100%" px="md" gap="sm" wrap="nowrap">
          <Burger
            opened={menuOpen}
            onClick={menu.toggle}
            hiddenFrom="md"
            size="sm"
            w={44}
            h={44}
            p={13}
            mx={-12}
            aria-expanded={menuOpen}
            aria-label={t('panel.menu')}
          />
          <img src={mark} alt="" width={30} height={30} />
          <Text fw={800} size="lg" c="brand" visibleFrom="md" w={186}>
            Vanward
          </Text>
          <Text fw={600} truncate flex={1}>
            {company.org.name}
          </Text>
          <AccountMenu />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar className="no-print">
        <ScrollArea p="xs" visibleFrom={menuOpen ? undefined : 'md'}>
          <SideBar onChoose={menu.close} />
        </ScrollArea>
      </AppShell.Navbar>
      <AppShell.Main id="content" ref={main} tabIndex={-1}>
        {!useOnline() && (
          <Alert color="danger" variant="filled" mb="md" py="xs" className="no-print">
            {t('panel.offline')}
          </Alert>
        )}
        <ErrorBoundary
          key={pathname}
          report={report}
          fallback={reset => <NotReady status="error" retry={reset} />}>
          <Suspense fallback={<NotReady status="loading" />}>
            <Routes>
              {pages.map(({path, Component, allowed}) => (
                <Route
                  key={path}
                  path={path}
                  element={allowed(company) ? <Component /> : <NotReady status="denied" />}
                />
              ))}
              <Route
                path="*"
                element={
                  landing ? <Navigate to={landing.path} replace /> : <NotReady status="denied" />
                }
              />
            </Routes>
          </Suspense>
        </ErrorBoundary>
      </AppShell.Main>
    </AppShell>
  );
};

export default Shell;
