import {Button} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd} from 'react-icons/io5';
import type {FuelStation} from '../../../domain/fuel/stations';
import {useCompany} from '../../../src/context/CompanyContext';
import {useStations} from '../../../src/hooks/fuel/useStations';
import {Loaded, Page} from '../../components';
import StationDialog from './components/StationDialog';
import StationTable from './components/StationTable';

const FuelPage = (): ReactNode => {
  const {t} = useTranslation('fuel');
  const edits = useCompany().can('writeAll', 'fuel');
  const [editing, setEditing] = useState<{station?: FuelStation}>();
  const open = (station?: FuelStation): void => setEditing({station});
  return (
    <Page
      title={t('titles.stations')}
      summary={t('panel.summary')}
      actions={
        edits && (
          <Button leftSection={<IoAdd aria-hidden />} onClick={() => open()}>
            {t('panel.add')}
          </Button>
        )
      }>
      <Loaded source={useStations()}>
        {stations => <StationTable stations={stations} onEdit={edits ? open : undefined} />}
      </Loaded>
      {editing && <StationDialog station={editing.station} onClose={() => setEditing(undefined)} />}
    </Page>
  );
};

export default FuelPage;
