import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {useCompany} from '../../../src/context/CompanyContext';
import {useDamageCase} from '../../../src/hooks/fleet/useDamageCase';
import {useFormat} from '../../../src/hooks/useFormat';
import {combine} from '../../../src/lib/loadable';
import {Loaded, Page, PrintButton} from '../../components';
import Claim from './components/Claim';

const ClaimPage = (): ReactNode => {
  const {t} = useTranslation('fleet');
  const {org, today} = useCompany();
  const claim = combine(useDamageCase(useParams().damageId ?? ''));
  return (
    <Page
      title={t('claim.title')}
      summary={t('claim.summary', {company: org.name, date: useFormat().day(today, 'withYear')})}
      back={{label: t('claim.all'), to: '/damage'}}
      actions={<PrintButton disabled={!claim.data} />}>
      <Loaded source={claim}>
        {({facts: {damage, van}, trace}) =>
          damage && van && <Claim damage={damage} van={van} trace={trace} />
        }
      </Loaded>
    </Page>
  );
};

export default ClaimPage;
