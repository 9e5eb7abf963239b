import {ActionIcon, Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCreateOutline, IoTrashOutline} from 'react-icons/io5';
import type {RouteStatus} from '../../../domain/dispatch/readiness';
import type {Route} from '../../../domain/dispatch/routes';
import type {Day} from '../../../src/hooks/dispatch/useDay';
import {useRemoveRoute} from '../../../src/hooks/dispatch/useRouteForm';
import {useSeatChoices, type SeatChoices} from '../../../src/hooks/dispatch/useSeatChoices';
import {useStatusLook} from '../../../src/hooks/dispatch/useStatusLook';
import {useFormat} from '../../../src/hooks/useFormat';
import {DataTable, Loaded, Status, type Column} from '../../components';
import SeatSelect from './SeatSelect';

interface Props {
  day: Day;
  rows: RouteStatus[];
  /** Left out for someone who only reads. */
  onEdit?(route: Route): void;
}

const twoLines = (first: ReactNode, second: ReactNode): ReactNode => (
  <>
    <Text size="sm" fw={600} style={{whiteSpace: 'nowrap'}}>
      {first ?? '—'}
    </Text>
    <Text size="xs" c="dimmed">
      {second}
    </Text>
  </>
);

const RoutesTable = ({day, rows, onEdit}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  const format = useFormat();
  const lookOf = useStatusLook();
  const remove = useRemoveRoute();

  const columns = (choices: SeatChoices): Column<RouteStatus>[] => [
    {
      title: t('fields.route'),
      cell: ({route}) =>
        twoLines(
          <>
            {route.code} {route.isExtra && <Status label={t('extra')} tone="accent" />}
          </>,
          route.serviceType,
        ),
    },
    {
      title: t('fields.departureTime'),
      cell: ({route: {departureTime, standUpTime}}) =>
        twoLines(
          departureTime && format.clock(departureTime),
          standUpTime && t('wave.standUpAt', {time: standUpTime}),
        ),
    },
    {
      title: t('fields.stagingLocation'),
      cell: ({route: {stagingLocation, packageCount}}) =>
        twoLines(stagingLocation, packageCount !== null && t('packages', {count: packageCount})),
    },
    {
      title: t('fields.memberId'),
      width: 240,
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
    {title: t('panel.status'), cell: status => <Status {...lookOf(status)} />},
    {
      title: t('panel.actions'),
      heading: null,
      cell: ({route}) =>
        onEdit && (
          <Group gap={0} wrap="nowrap" justify="flex-end" className="no-print">
            <ActionIcon
              variant="subtle"
              size="lg"
              aria-label={t('editNamed', {code: route.code})}
              onClick={() => onEdit(route)}>
              <IoCreateOutline size={18} />
            </ActionIcon>
            <ActionIcon
              variant="subtle"
              color="neutral"
              size="lg"
              aria-label={t('remove.named', {code: route.code})}
              onClick={() => remove.run(route)}>
              <IoTrashOutline size={18} />
            </ActionIcon>
          </Group>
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
          pageSize={30}
        />
      )}
    </Loaded>
  );
};

export default RoutesTable;
