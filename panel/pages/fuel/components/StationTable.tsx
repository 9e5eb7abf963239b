import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCreateOutline, IoSpeedometerOutline, IoTrashOutline} from 'react-icons/io5';
import {compareText} from '../../../../domain/core/text';
import {formatMiles, milesBetween} from '../../../../domain/fuel/nearby';
import {removeFuelStation, type FuelStation} from '../../../../domain/fuel/stations';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useAction} from '../../../../src/hooks/useAction';
import {DataTable, Empty, IconButton, Status, TwoLines, type Column} from '../../../components';

interface Props {
  stations: FuelStation[];
  /** Left out for someone who may only look. */
  onEdit?(station: FuelStation): void;
}

const StationTable = ({stations, onEdit}: Props): ReactNode => {
  const {t} = useTranslation(['fuel', 'common']);
  const home = useCompany().org.station;
  const {confirm} = useFeedback();
  const call = useCall();
  const remove = useAction(async ({id, name}: FuelStation) => {
    const sure = await confirm({
      title: t('panel.removeQuestion', {name}),
      message: t('panel.removeDetail'),
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (sure) await call(removeFuelStation, {id});
  });

  const columns: Column<FuelStation>[] = [
    {
      title: t('panel.name'),
      cell: ({name, address}) => <TwoLines main={name} below={address} />,
    },
    {title: t('panel.note'), cell: ({note}) => note},
    {
      title: t('panel.distance'),
      numeric: true,
      cell: station => (home ? t('miles', {miles: formatMiles(milesBetween(home, station))}) : '—'),
    },
    {
      title: t('panel.status'),
      cell: ({approved}) => (
        <Status
          tone={approved ? 'success' : 'neutral'}
          label={t(approved ? 'panel.approved' : 'panel.hidden')}
        />
      ),
    },
    {
      title: t('common:edit'),
      actions: true,
      cell: station =>
        onEdit && (
          <>
            <IconButton
              Icon={IoCreateOutline}
              label={t('panel.edit', {name: station.name})}
              onClick={() => onEdit(station)}
            />
            <IconButton
              Icon={IoTrashOutline}
              label={t('panel.remove', {name: station.name})}
              onClick={() => remove.run(station)}
            />
          </>
        ),
    },
  ];
  return (
    <DataTable
      label={t('titles.stations')}
      columns={columns}
      rows={stations.toSorted((a, b) => compareText(a.name, b.name))}
      empty={
        <Empty
          Icon={IoSpeedometerOutline}
          title={t('empty')}
          message={t(onEdit ? 'panel.emptyDetail' : 'panel.emptyForReaders')}
        />
      }
    />
  );
};

export default StationTable;
