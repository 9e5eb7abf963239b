import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPhonePortraitOutline} from 'react-icons/io5';
import {RESOURCES} from '../../../domain/access/permissions';
import {useCompany} from '../../../src/context/CompanyContext';
import {useFormat} from '../../../src/hooks/useFormat';
import {Card, Empty, Loaded, Page} from '../../components';
import Glance from './components/Glance';
import SetUpChecklist from './components/SetUpChecklist';
import {useSetUp} from './hooks/useSetUp';

const SET_UP = ['company', 'members', 'fleet', 'dispatch'] as const;

const SetUpThenGlance = (): ReactNode => (
  <Loaded source={useSetUp()}>
    {steps => (
      <>
        <SetUpChecklist steps={steps} />
        {steps.some(({name, done}) => name === 'routes' && done) && <Glance />}
      </>
    )}
  </Loaded>
);

const OverviewPage = (): ReactNode => {
  const {t} = useTranslation('company');
  const {me, today, can} = useCompany();

  function content(): ReactNode {
    if (SET_UP.every(resource => can('writeAll', resource))) return <SetUpThenGlance />;
    if (RESOURCES.some(resource => can('readAll', resource))) return <Glance />;
    // Where a driver's invitation leads before the app is installed.
    return (
      <Card>
        <Empty
          Icon={IoPhonePortraitOutline}
          title={t('onPhone.title')}
          message={t('onPhone.message', {email: me.email})}
        />
      </Card>
    );
  }
  return (
    <Page title={t('titles.overview')} summary={useFormat().day(today, 'long')}>
      {content()}
    </Page>
  );
};

export default OverviewPage;
