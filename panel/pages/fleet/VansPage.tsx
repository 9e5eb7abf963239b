import {Button} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd} from 'react-icons/io5';
import {useCompany} from '../../../src/context/CompanyContext';
import {useVehicles} from '../../../src/hooks/data/useDirectory';
import {ImportButton, Loaded, Page} from '../../components';
import VanDialog from './components/VanDialog';
import VanTable from './components/VanTable';

const VansPage = (): ReactNode => {
  const {t} = useTranslation('fleet');
  const [adding, setAdding] = useState(false);
  return (
    <Page
      title={t('titles.vans')}
      summary={t('vans.summary')}
      actions={
        useCompany().can('writeAll', 'fleet') && (
          <>
            <ImportButton label={t('vans.import')} />
            <Button leftSection={<IoAdd aria-hidden />} onClick={() => setAdding(true)}>
              {t('vans.add')}
            </Button>
          </>
        )
      }>
      <Loaded source={useVehicles()}>{vans => <VanTable vans={vans} />}</Loaded>
      {adding && <VanDialog onClose={() => setAdding(false)} />}
    </Page>
  );
};

export default VansPage;
