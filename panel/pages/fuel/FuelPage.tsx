import {Button, Modal} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd} from 'react-icons/io5';
import type {FuelStation} from '../../../domain/fuel/stations';
import {useCompany} from '../../../src/context/CompanyContext';
import {useStations} from '../../../src/hooks/fuel/useStations';
import {Loaded, Page} from '../../components';
import StationForm from './StationForm';
import StationTable from './StationTable';

const FuelPage = (): ReactNode => {
  const {t} = useTranslation('fuel');
  const edits = useCompany().can('writeAll', 'fuel');
  const [{opened, station}, setEditor] = useState<{opened: boolean; station?: FuelStation}>({
    opened: false,
  });
  const open = (chosen?: FuelStation): void => setEditor({opened: true, station: chosen});
  const close = (): void => setEditor({opened: false, station});
  return (
    <Page
      title={t('titles.stations')}
      summary={t('panel.summary')}
      actions={
        edits && (
          <Button leftSection={<IoAdd />} onClick={() => open()}>
            {t('panel.add')}
          </Button>
        )
      }>
      <Loaded source={useStations()}>
        {stations => <StationTable stations={stations} onEdit={edits ? open : undefined} />}
      </Loaded>
      <Modal
        opened={opened}
        onClose={close}
        closeOnClickOutside={false}
        title={station ? t('panel.edit', {name: station.name}) : t('panel.add')}>
        {opened && <StationForm station={station} onClose={close} />}
      </Modal>
    </Page>
  );
};

export default FuelPage;
