import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {phones} from '../../../domain/access/records';
import type {RouteStatus} from '../../../domain/dispatch/readiness';
import {Banner, Button, Card, IconButton, Pill, Screen, Section, Stack} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useRecord} from '../../hooks/data/useRecord';
import type {Day} from '../../hooks/dispatch/useDay';
import {useRemoveRoute} from '../../hooks/dispatch/useRouteForm';
import {useStatusLook} from '../../hooks/dispatch/useStatusLook';
import {useDial} from '../../hooks/useDial';
import type {ScreenProps} from '../../Navigations/area';
import {useNavigate} from '../../Navigations/useNavigate';
import CallOutSheet from './components/CallOutSheet';
import CheckStrip from './components/CheckStrip';
import RouteFacts from './components/RouteFacts';
import Seats from './components/Seats';
import SpareVanButton from './components/SpareVanButton';
import WithRoute from './components/WithRoute';
import {useCanChange} from './hooks/useCanChange';

const RouteDetail = ({day, status}: {day: Day; status: RouteStatus}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {can} = useCompany();
  const navigate = useNavigate();
  const dial = useDial();
  const canChange = useCanChange();
  const look = useStatusLook()(status);
  const remove = useRemoveRoute(navigate.back);
  const [calledOutId, setCalledOutId] = useState<string>();
  const {route, driver, shift, van, spare, problems, checks} = status;
  const reachable = driver && !driver.phoneHidden && can('readAll', 'members');
  const number = useRecord(phones, reachable ? driver.id : null).data?.number;
  const edits = can('writeAll', 'dispatch');
  const names = {name: driver?.displayName, van: van?.label};

  return (
    <Screen
      title={t(route.isExtra ? 'extraNamed' : 'routeNamed', {code: route.code})}
      actions={
        edits && (
          <IconButton
            icon="create-outline"
            label={t('titles.editRoute')}
            onPress={() => navigate.to('RouteForm', {date: route.date, routeId: route.id})}
          />
        )
      }>
      {problems.map(problem => (
        <Banner
          key={problem}
          tone={problem === 'noDriver' ? 'caution' : 'danger'}
          message={t(`problemDetails.${problem}`, names)}
          detail={
            !spare && (problem === 'vanOut' || problem === 'vanUnsafe')
              ? t('spares.none')
              : undefined
          }
        />
      ))}
      <RouteFacts route={route} helpers={route.helperIds.map(day.nameOf)} />
      <Seats day={day} status={status} />
      <SpareVanButton day={day} status={status} />
      {checks && driver && (
        <Card>
          <Section title={t('readiness')} aside={<Pill {...look} />}>
            <CheckStrip checks={checks} />
          </Section>
          {can('readAll', 'timecards') && (
            <Button
              look="quiet"
              compact
              icon="time-outline"
              label={t('viewHours')}
              onPress={() => navigate.to('Timecard', {memberId: driver.id, date: route.date})}
            />
          )}
        </Card>
      )}
      <Stack>
        {shift?.status === 'called_out' && canChange(shift) && (
          <Button label={t('callOut.findCover')} onPress={() => setCalledOutId(shift.memberId)} />
        )}
        {number ? (
          <Button
            look="tinted"
            icon="call-outline"
            label={t('callDriver')}
            onPress={() => dial(number)}
          />
        ) : null}
        {shift?.status === 'scheduled' && canChange(shift) && (
          <Button
            look="dangerTinted"
            icon="person-remove-outline"
            label={t('callOut.mark')}
            onPress={() => setCalledOutId(shift.memberId)}
          />
        )}
        {edits && (
          <Button
            look="dangerLink"
            label={t('remove.label')}
            busy={remove.busy}
            onPress={() => remove.run(route)}
          />
        )}
      </Stack>
      {calledOutId !== undefined && (
        <CallOutSheet day={day} memberId={calledOutId} onClose={() => setCalledOutId(undefined)} />
      )}
    </Screen>
  );
};

const RouteScreen = ({route: {params}}: ScreenProps<'Route'>): ReactNode => (
  <WithRoute {...params}>{(status, day) => <RouteDetail day={day} status={status} />}</WithRoute>
);

export default RouteScreen;
