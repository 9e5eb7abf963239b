import {useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {weekStartOf} from '../../../domain/core/time';
import {Button, Denied, Screen, Segmented} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import type {ScreenProps} from '../../Navigations/area';
import {useNavigate} from '../../Navigations/useNavigate';
import AvailabilityWeek from './components/AvailabilityWeek';
import MyRequests from './components/MyRequests';
import ShiftsWeek from './components/ShiftsWeek';
import WeekSwitcher from './components/WeekSwitcher';

const VIEWS = [
  {value: 'shifts', resource: 'schedule'},
  {value: 'availability', resource: 'availability'},
  {value: 'timeOff', resource: 'timeOff'},
] as const;

const ScheduleScreen = ({route: {params}}: ScreenProps<'Schedule'>): ReactNode => {
  const {t} = useTranslation('schedule');
  const {org, today, can} = useCompany();
  const navigate = useNavigate();
  const views = VIEWS.filter(({resource}) => can('readOwn', resource)).map(({value}) => value);
  const view = views.find(each => each === params?.view) ?? views[0];
  const weekStart = weekStartOf(params?.week ?? today, org.weekStart);
  // The controls answer a tap first, and the week below them follows.
  const shownView = useDeferredValue(view);
  const shownWeek = useDeferredValue(weekStart);

  return (
    <Screen
      title={t('titles.schedule')}
      actions={
        can('readAll', 'timeOff') && (
          <Button
            look="tinted"
            compact
            label={t('titles.approvals')}
            onPress={() => navigate.to('Approvals')}
          />
        )
      }
      footer={
        view !== 'availability' &&
        can('writeOwn', 'timeOff') && (
          <Button label={t('titles.request')} onPress={() => navigate.to('RequestTimeOff')} />
        )
      }>
      {views.length > 1 && (
        <Segmented
          label={t('titles.schedule')}
          options={views.map(value => ({value, label: t(`views.${value}`)}))}
          value={view}
          onChange={next => navigate.to('Schedule', {...params, view: next})}
        />
      )}
      {(view === 'shifts' || view === 'availability') && (
        <WeekSwitcher value={weekStart} onChange={week => navigate.to('Schedule', {view, week})} />
      )}
      {shownView === 'shifts' && <ShiftsWeek key={shownWeek} weekStart={shownWeek} />}
      {shownView === 'availability' && <AvailabilityWeek weekStart={shownWeek} />}
      {shownView === 'timeOff' && <MyRequests />}
      {!view && <Denied />}
    </Screen>
  );
};

export default ScheduleScreen;
