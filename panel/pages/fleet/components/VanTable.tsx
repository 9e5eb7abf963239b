import {Button, Text} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoBusOutline, IoCreateOutline} from 'react-icons/io5';
import {hasCriticalDefect, type Vehicle} from '../../../../domain/fleet/vehicles';
import {STATUS_TONES} from '../../../../src/Components/van/statusTones';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useItemName} from '../../../../src/hooks/fleet/useItemName';
import {useVanSearch} from '../../../../src/hooks/fleet/useVanSearch';
import {useFormat} from '../../../../src/hooks/useFormat';
import {
  Card,
  DataTable,
  Empty,
  Filters,
  IconButton,
  SearchField,
  Status,
  Toolbar,
  TwoLines,
  type Column,
} from '../../../components';
import StatusDialog from './StatusDialog';
import VanDialog from './VanDialog';

const VanTable = ({vans}: {vans: Vehicle[]}): ReactNode => {
  const {t} = useTranslation('fleet');
  const {can} = useCompany();
  const format = useFormat();
  const nameOf = useItemName();
  const {found, search, setSearch, filter, setFilter, filters} = useVanSearch(vans);
  const [open, setOpen] = useState<{dialog: 'details' | 'status'; van: Vehicle}>();
  const close = (): void => setOpen(undefined);

  const columns: Column<Vehicle>[] = [
    {title: t('fields.van'), cell: ({label, type}) => <TwoLines main={label} below={type} />},
    {title: t('fields.plate'), width: 104, cell: ({plate}) => plate},
    {title: t('fields.vin'), cell: ({vin}) => vin},
    {
      title: t('fields.status'),
      cell: ({status}) => <Status tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />,
    },
    {
      title: t('defects.open'),
      cell: van =>
        van.openDefects.length > 0 && (
          <Text size="sm" fw={600} c={hasCriticalDefect(van) ? 'danger' : 'caution'}>
            {van.openDefects.map(nameOf).join(', ')}
          </Text>
        ),
    },
    {
      title: t('fields.lastPreRoute'),
      cell: ({lastPreRoute}) => lastPreRoute && format.day(lastPreRoute.date),
    },
  ];
  const actions: Column<Vehicle> = {
    title: t('vans.actions'),
    actions: true,
    cell: van => (
      <>
        <Button
          variant="subtle"
          px="xs"
          aria-label={t('status.of', {van: van.label})}
          onClick={() => setOpen({dialog: 'status', van})}>
          {t('fields.status')}
        </Button>
        <IconButton
          Icon={IoCreateOutline}
          label={t('vans.edit', {van: van.label})}
          onClick={() => setOpen({dialog: 'details', van})}
        />
      </>
    ),
  };

  if (vans.length === 0)
    return (
      <Card>
        <Empty Icon={IoBusOutline} title={t('list.empty')} message={t('list.emptyPanel')} />
      </Card>
    );
  return (
    <>
      <Toolbar>
        <Filters label={t('list.show')} options={filters} value={filter} onChange={setFilter} />
        <SearchField label={t('list.search')} search={search} onSearch={setSearch} />
      </Toolbar>
      <DataTable
        label={t('titles.vans')}
        rows={found}
        view={`${filter}/${search}`}
        columns={can('writeAll', 'fleet') ? [...columns, actions] : columns}
      />
      {open?.dialog === 'details' && <VanDialog van={open.van} onClose={close} />}
      {open?.dialog === 'status' && <StatusDialog van={open.van} onClose={close} />}
    </>
  );
};

export default VanTable;
