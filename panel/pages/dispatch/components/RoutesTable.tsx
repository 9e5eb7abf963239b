import {Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCreateOutline, IoTrashOutline} from 'react-icons/io5';
import {CHECKS, type RouteStatus} from '../../../../domain/dispatch/readiness';
import type {Route} from '../../../../domain/dispatch/routes';
import type {Day} from '../../../../src/hooks/dispatch/useDay';
import {useRemoveRoute} from '../../../../src/hooks/dispatch/useRouteForm';
import {useSeatChoices, type SeatChoices} from '../../../../src/hooks/dispatch/useSeatChoices';
import {useStatusLook} from '../../../../src/hooks/dispatch/useStatusLook';
import {useFormat} from '../../../../src/hooks/useFormat';
import {DataTable, IconButton, Loaded, Status, TwoLines, type Column} from '../../../components';
import SeatSelect from './SeatSelect';

interface Props {
  day: Day;
  rows: RouteStatus[];
  view: string;
  /** Left out for someone who only reads. */
  onEdit?(route: Route): void;
}

/** A van is the one thing lacking that this page can give. */
const VAN_FIRST = ['van', ...CHECKS] as const;

const unbroken = (main: ReactNode, below: ReactNode): ReactNode => (
  <div style={{whiteSpace: 'nowrap'}}>
    <TwoLines main={main} below={below} />
  </div>
);

const RoutesTable = ({day, rows, view, onEdit}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  const format = useFormat();
  const lookOf = useStatusLook();
  const remove = useRemoveRoute();

  const columns = (choices: SeatChoices): Column<RouteStatus>[] => [
    {
      title: t('fields.route'),
      cell: ({route}) => (
        <TwoLines
          main={
            <>
              {route.code} {route.isExtra && <Status tag label={t('extra')} tone="accent" />}
            </>
          }
          below={route.serviceType}
        />
      ),
    },
    {
      title: t('fields.departureTime'),
      cell: ({route: {departureTime, standUpTime}}) =>
        unbroken(
          departureTime && format.clock(departureTime),
          standUpTime && t('wave.standUpAt', {time: standUpTime}),
        ),
    },
    {
      title: t('fields.stagingLocation'),
      cell: ({route: {stagingLocation, packageCount}}) =>
        unbroken(stagingLocation, packageCount !== null && t('packages', {count: packageCount})),
    },
    {
      title: t('fields.memberId'),
      width: 260,
      cell: status => (
        <>
          <SeatSelect day={day} status={status} seat="memberId" choices={choices.memberId} />
          {status.route.helperIds.length > 0 && (
            <Text size="xs" c="dimmed">
              {t('helpers', {names: status.route.helperIds.map(day.nameOf).join(', ')})}
            </Text>
          )}
        </>
      ),
    },
    {
      title: t('fields.vehicleId'),
      width: 165,
      cell: status => (
        <SeatSelect day={day} status={status} seat="vehicleId" choices={choices.vehicleId} />
      ),
    },
    {
      title: t('panel.status'),
      cell(status) {
        const lacking = VAN_FIRST.find(check => status.checks?.[check] === false);
        return (
          <TwoLines
            main={<Status {...lookOf(status)} />}
            below={lacking && status.problems.length === 0 && t(`checks.${lacking}.undone`)}
          />
        );
      },
    },
    {
      title: t('panel.actions'),
      actions: true,
      cell: ({route}) =>
        onEdit && (
          <>
            <IconButton
              Icon={IoCreateOutline}
              label={t('editNamed', {code: route.code})}
              onClick={() => onEdit(route)}
            />
            <IconButton
              Icon={IoTrashOutline}
              label={t('remove.named', {code: route.code})}
              onClick={() => remove.run(route)}
            />
          </>
        ),
    },
  ];

  return (
    <Loaded source={useSeatChoices(day)}>
      {choices => (
        <DataTable
          label={t('titles.routes')}
          columns={columns(choices)}
          rows={rows}
          view={view}
          pageSize={25}
        />
      )}
    </Loaded>
  );
};

export default RoutesTable;
