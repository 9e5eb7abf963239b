import {Button, Chip, Group, Text, TextInput} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoBusOutline, IoSearch} from 'react-icons/io5';
import {Link} from 'react-router';
import {hasCriticalDefect, type Vehicle} from '../../../domain/fleet/vehicles';
import {STATUS_TONES} from '../../../src/Components/van/statusTones';
import {useCompany} from '../../../src/context/CompanyContext';
import {useVehicles} from '../../../src/hooks/data/useDirectory';
import {useItemName} from '../../../src/hooks/fleet/useItemName';
import {useVanSearch} from '../../../src/hooks/fleet/useVanSearch';
import {useFormat} from '../../../src/hooks/useFormat';
import {DataTable, Empty, Loaded, Page, Status, type Column} from '../../components';
import StatusDialog from './components/StatusDialog';
import VanDialog from './components/VanDialog';

const VanTable = ({vans}: {vans: Vehicle[]}): ReactNode => {
  const {t} = useTranslation(['fleet', 'common']);
  const {can} = useCompany();
  const format = useFormat();
  const nameOf = useItemName();
  const {found, search, setSearch, filter, setFilter, filters} = useVanSearch(vans);
  const [open, setOpen] = useState<{dialog: 'details' | 'status'; van: Vehicle}>();
  const close = (): void => setOpen(undefined);

  const columns: Column<Vehicle>[] = [
    {title: t('fields.van'), cell: van => <b>{van.label}</b>},
    {title: t('fields.plate'), width: 104, cell: van => van.plate || '—'},
    {title: t('fields.vin'), cell: van => van.vin ?? '—'},
    {title: t('fields.type'), cell: van => van.type ?? '—'},
    {
      title: t('fields.status'),
      cell: ({status}) => <Status tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />,
    },
    {
      title: t('defects.open'),
      cell: van =>
        van.openDefects.length === 0 ? (
          '—'
        ) : (
          <Text size="sm" fw={600} c={hasCriticalDefect(van) ? 'danger' : 'caution'}>
            {van.openDefects.map(nameOf).join(', ')}
          </Text>
        ),
    },
    {
      title: t('fields.lastPreRoute'),
      cell: ({lastPreRoute}) => (lastPreRoute ? format.day(lastPreRoute.date) : '—'),
    },
  ];
  const actions: Column<Vehicle> = {
    title: t('vans.actions'),
    heading: null,
    cell: van => (
      <Group gap={2} justify="flex-end" wrap="nowrap">
        <Button
          variant="subtle"
          size="compact-sm"
          aria-label={t('status.of', {van: van.label})}
          onClick={() => setOpen({dialog: 'status', van})}>
          {t('fields.status')}
        </Button>
        <Button
          variant="subtle"
          size="compact-sm"
          aria-label={t('vans.edit', {van: van.label})}
          onClick={() => setOpen({dialog: 'details', van})}>
          {t('common:edit')}
        </Button>
      </Group>
    ),
  };

  if (vans.length === 0)
    return <Empty Icon={IoBusOutline} title={t('list.empty')} message={t('list.emptyPanel')} />;
  return (
    <>
      <Group gap="xs">
        <TextInput
          type="search"
          w={260}
          aria-label={t('list.search')}
          placeholder={t('list.search')}
          leftSection={<IoSearch aria-hidden />}
          value={search}
          onChange={event => setSearch(event.currentTarget.value)}
        />
        <Group gap={6} role="radiogroup" aria-label={t('list.show')}>
          {filters.map(({value, label}) => (
            <Chip
              key={value}
              type="radio"
              name="filter"
              checked={value === filter}
              onChange={() => setFilter(value)}>
              {label}
            </Chip>
          ))}
        </Group>
      </Group>
      <DataTable
        label={t('titles.vans')}
        rows={found}
        columns={can('writeAll', 'fleet') ? [...columns, actions] : columns}
      />
      {open?.dialog === 'details' && <VanDialog van={open.van} onClose={close} />}
      {open?.dialog === 'status' && <StatusDialog van={open.van} onClose={close} />}
    </>
  );
};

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
            <Button variant="default" component={Link} to="/import">
              {t('vans.import')}
            </Button>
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
