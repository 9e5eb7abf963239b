import {Anchor, Box} from '@mantine/core';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCameraOutline} from 'react-icons/io5';
import {Link} from 'react-router';
import {damages, type Damage} from '../../../domain/fleet/damage';
import {useVehicles} from '../../../src/hooks/data/useDirectory';
import {usePagedList} from '../../../src/hooks/data/usePagedList';
import {useFormat} from '../../../src/hooks/useFormat';
import {DataTable, Empty, Loaded, Page, Picker, Status, type Column} from '../../components';
import VanFigure from './components/VanFigure';

const PAGE_SIZE = 20;

const DamagePage = (): ReactNode => {
  const {t} = useTranslation(['fleet', 'inspection']);
  const format = useFormat();
  const vans = useVehicles();
  const options = useMemo(() => vans.data?.map(({id, label}) => ({value: id, label})), [vans.data]);
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const list = usePagedList(
    {
      collection: damages,
      where: vehicleId ? [['vehicleId', '==', vehicleId]] : [],
      orderBy: [['reportedAt', 'desc']],
    },
    PAGE_SIZE,
  );

  const columns: Column<Damage>[] = [
    {title: t('fields.van'), cell: damage => <b>{vans.byId.get(damage.vehicleId)?.label}</b>},
    {
      title: t('claim.where'),
      width: 130,
      cell: damage => (
        <Box w={106}>
          <VanFigure spot={damage} />
        </Box>
      ),
    },
    {
      title: t('claim.what'),
      cell: ({id, note}) => (
        <Anchor component={Link} to={`/damage/${encodeURIComponent(id)}`} size="sm" fw={600}>
          {note || t('inspection:damage.noNote')}
        </Anchor>
      ),
    },
    {title: t('claim.reportedBy'), cell: damage => damage.reporterName},
    {title: t('claim.date'), cell: damage => format.moment(damage.reportedAt)},
    {
      title: t('fields.status'),
      cell: ({repair}) => (
        <Status
          tone={repair ? 'success' : 'caution'}
          label={t(repair ? 'claim.repaired' : 'claim.unrepaired')}
        />
      ),
    },
  ];

  return (
    <Page
      title={t('titles.damage')}
      summary={t('claim.listSummary')}
      actions={
        <Picker
          clearable
          aria-label={t('fields.van')}
          placeholder={t('claim.allVans')}
          data={options}
          value={vehicleId}
          onChange={setVehicleId}
        />
      }>
      <Loaded source={list}>
        {rows => (
          <DataTable
            label={t('titles.damage')}
            rows={rows}
            columns={columns}
            pageSize={PAGE_SIZE}
            view={vehicleId ?? ''}
            loadMore={list.loadMore}
            empty={
              <Empty
                Icon={IoCameraOutline}
                title={t('history.empty')}
                message={t('history.damage.empty')}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
};

export default DamagePage;
