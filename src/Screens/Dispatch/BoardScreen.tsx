import {useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Loaded, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useDay} from '../../hooks/dispatch/useDay';
import type {ScreenProps} from '../../Navigations/area';
import Slot from '../../Navigations/Slot';
import {useNavigate} from '../../Navigations/useNavigate';
import BoardList from './components/BoardList';
import DayStepper from './components/DayStepper';
import {useShownDate} from './hooks/useShownDate';

const BoardScreen = ({route: {params}}: ScreenProps<'DispatchBoard'>): ReactNode => {
  const {t} = useTranslation(['dispatch', 'common']);
  const {can} = useCompany();
  const navigate = useNavigate();
  const [date, setDate] = useShownDate(params);
  return (
    <Screen
      title={t('common:tabs.DispatchBoard')}
      scroll={false}
      actions={
        <>
          {can('writeAll', 'dispatch') && (
            <IconButton
              icon="add"
              fill="neutralTint"
              label={t('titles.addRoute')}
              onPress={() => navigate.to('RouteForm', {date})}
            />
          )}
          <Slot name="headerAction" />
        </>
      }>
      <DayStepper date={date} onChange={setDate} />
      <Loaded source={useDay(useDeferredValue(date))}>
        {day => <BoardList key={day.date} day={day} />}
      </Loaded>
    </Screen>
  );
};

export default BoardScreen;
